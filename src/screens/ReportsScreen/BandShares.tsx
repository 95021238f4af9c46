import type { FC } from 'react';
import { Text } from 'react-native';
import { Card } from '../../components';
import { BarRow } from '../../components/charts';
import { bandColors } from '../../constants/theme';
import { useLocale } from '../../hooks';
import type { Report } from '../../reports/types';
import { BANDS } from '../../sleep/bands';
import { describeBand } from '../../sleep/describe';
import { sumBy } from '../../utils/collections';
import { styles } from './styles';

const BandShares: FC<Pick<Report, 'nightsByBand'>> = ({ nightsByBand }) => {
  const { t } = useLocale();
  const total = sumBy(BANDS, (band) => nightsByBand[band].length);
  return (
    <Card title={t('reports.byBand')}>
      {[...BANDS].reverse().map((band) => (
        <BarRow
          key={band}
          label={t(`bands.${band}`)}
          detail={describeBand(band, t)}
          figure={t('common.nightCount', { count: nightsByBand[band].length })}
          share={nightsByBand[band].length / total}
          color={bandColors[band].fill}
        />
      ))}
      <Text style={styles.footnote}>{t('reports.ratingStep')}</Text>
    </Card>
  );
};

export default BandShares;

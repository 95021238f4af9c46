import type { FC } from 'react';
import { AddButton, Screen, ScrollContent, TabHeader } from '../../components';
import NoIndicators from '../../components/NoIndicators';
import { useLocale } from '../../hooks';
import { useIndicatorOverviews } from '../../hooks/useIndicators';
import type { TabProps } from '../../navigation/types';
import IndicatorCard from './IndicatorCard';
import { styles } from './styles';

const IndicatorsScreen: FC<TabProps<'Indicators'>> = ({ navigation }) => {
  const { t } = useLocale();
  const overviews = useIndicatorOverviews();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Indicators')} />
      <ScrollContent style={styles.list}>
        {overviews?.length === 0 && <NoIndicators />}
        {overviews?.map((overview) => (
          <IndicatorCard key={overview.indicator.id} {...overview} />
        ))}
      </ScrollContent>
      {overviews?.length ? (
        <AddButton isFloating label={t('indicators.create')} onPress={() => navigation.navigate('IndicatorForm')} />
      ) : null}
    </Screen>
  );
};

export default IndicatorsScreen;

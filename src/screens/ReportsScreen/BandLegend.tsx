import type { FC } from 'react';
import { Text, View } from 'react-native';
import { bandColors, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { BANDS } from '../../sleep/bands';
import { describeBand } from '../../sleep/describe';
import { styles } from './styles';

const BandLegend: FC = () => {
  const { t } = useLocale();
  return (
    <View aria-hidden style={styles.legend}>
      {BANDS.map((band) => (
        <View key={band} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: bandColors[band].fill }]} />
          <Text style={typography.caption}>{describeBand(band, t)}</Text>
        </View>
      ))}
    </View>
  );
};

export default BandLegend;

import type { FC } from 'react';
import { Text, View } from 'react-native';
import { bandColors, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import type { Format } from '../../i18n/createFormat';
import { type Band, BAND_FLOORS, BANDS } from '../../sleep/bands';
import { styles } from './styles';

/** "< 5 h", "5–6 h", "8 h +" */
export function showBandLimits(band: Band, format: Format): string {
  const floor = BAND_FLOORS[band];
  const next = BANDS.at(BANDS.indexOf(band) + 1);
  if (!next) {
    return `${format.hours(floor)} +`;
  }
  return (floor === 0 ? '< ' : `${format.number(floor / 60)}–`) + format.hours(BAND_FLOORS[next]);
}

const BandLegend: FC = () => {
  const { format } = useLocale();
  return (
    <View aria-hidden style={styles.legend}>
      {BANDS.map((band) => (
        <View key={band} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: bandColors[band].fill }]} />
          <Text style={typography.caption}>{showBandLimits(band, format)}</Text>
        </View>
      ))}
    </View>
  );
};

export default BandLegend;

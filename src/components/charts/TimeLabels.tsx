import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { DayRange } from '../../dates';
import { useLocale } from '../../hooks';
import ChartLabel, { chartFontScale } from './ChartLabel';
import { dayScale } from './scales';
import { timeTicks } from './timeTicks';

interface Props {
  range: DayRange;
  width: number;
}

// A label is centred in a box wider than it needs, so that large text is not cut short.
const BOX_WIDTH = 72;
// How near to a side a label's middle may come. The rest of it hangs into the card's padding.
const EDGE_ROOM = 14;

const TimeLabels = ({ range, width }: Props) => {
  const { format } = useLocale();
  const xOf = dayScale(range, width);
  return (
    <View style={styles.axis}>
      {width > 0 &&
        timeTicks(range, width / chartFontScale(), format).map(({ day, label }) => (
          <View key={day} style={[styles.tick, { left: xOf(day) - BOX_WIDTH / 2 }]}>
            <View style={styles.mark} />
            <ChartLabel style={{ left: Math.min(0, width - EDGE_ROOM - xOf(day)) }}>{label}</ChartLabel>
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { height: 22 },
  tick: { position: 'absolute', width: BOX_WIDTH, alignItems: 'center', gap: 2 },
  mark: { width: 1, height: 4, backgroundColor: colors.faintText },
});

export default memo(TimeLabels);

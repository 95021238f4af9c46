import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import ChartLabel from './ChartLabel';

/** A labelled height in a chart. */
export interface Level {
  y: number;
  label: string;
}

interface Props {
  levels: readonly Level[];
}

const SLOT_HEIGHT = 20;

const LevelLabels: FC<Props> = ({ levels }) => (
  <View>
    {levels.map(({ y, label }) => (
      <View key={y} style={[styles.slot, { top: y - SLOT_HEIGHT / 2 }]}>
        <ChartLabel>{label}</ChartLabel>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // A slot takes no height but stays in the flow, so the column is as wide as its longest label.
  slot: { height: SLOT_HEIGHT, marginBottom: -SLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
});

export default LevelLabels;

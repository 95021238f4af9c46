import type { FC, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';

interface Props {
  label: string;
  detail: string;
  figure: string;
  /** From 0 to 1. */
  share: number;
  color: string;
  icon?: ReactNode;
}

const THICKNESS = 8;

/** A bar that lies under its own label and figure, which are also what a screen reader says. */
const BarRow: FC<Props> = ({ label, detail, figure, share, color, icon }) => (
  <View accessible style={styles.row}>
    {icon}
    <View style={styles.body}>
      <View style={styles.texts}>
        <View style={icon ? layouts.fill : styles.namesInLine}>
          <Text style={styles.label}>{label}</Text>
          <Text style={styles.detail}>{detail}</Text>
        </View>
        <Text style={styles.figure}>{figure}</Text>
      </View>
      <View style={styles.track}>
        {share > 0 && <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { ...layouts.row, gap: spacing.medium, paddingVertical: 2 },
  body: { flex: 1, gap: spacing.tight },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  namesInLine: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  label: { ...typography.detail, maxWidth: '100%', color: colors.text },
  detail: { ...typography.caption, maxWidth: '100%' },
  figure: { ...typography.label, maxWidth: '50%', textAlign: 'right' },
  track: { height: THICKNESS, borderRadius: THICKNESS / 2, backgroundColor: colors.raised },
  bar: { height: THICKNESS, minWidth: THICKNESS, borderRadius: THICKNESS / 2 },
});

export default BarRow;

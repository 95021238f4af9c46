import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, typography } from '../constants/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

const ProgressBar: FC<Props> = ({ label, share }) => {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text style={typography.detail}>{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: spacing.small },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.raised, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: 4, backgroundColor: colors.accent },
});

export default ProgressBar;

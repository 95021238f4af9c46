import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TAB_ROLE } from '../constants/roles';
import { colors, COMPACT_FONT_SCALE, layouts, radii, TOUCH_TARGET } from '../constants/theme';
import Tappable from './Tappable';
import type { Choice } from './types';

const SegmentedControl = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactElement => (
  <View role="tablist" aria-label={label} style={styles.track}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Tappable
          key={option.label}
          role={TAB_ROLE}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.label, isSelected && styles.selectedLabel]}
          >
            {option.label}
          </Text>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.card },
  segment: {
    ...layouts.centered,
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.divider },
  label: { color: colors.secondaryText, fontSize: 15, fontWeight: '700' },
  selectedLabel: { color: colors.text },
});

export default SegmentedControl;

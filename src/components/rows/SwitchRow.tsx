import type { FC } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, layouts } from '../../constants/theme';
import RowContent, { rowStyles, type RowTexts } from './RowContent';

interface Props extends RowTexts {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const SwitchRow: FC<Props> = ({ isOn, onChange, ...texts }) => (
  <View style={styles.row}>
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} style={[rowStyles.row, styles.texts]}>
      <RowContent {...texts} />
    </Pressable>
    <Switch
      aria-label={texts.label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.divider, true: colors.accent }}
      thumbColor={colors.text}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { ...layouts.row, paddingRight: 14 },
  texts: { flex: 1 },
});

export default SwitchRow;

import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';
import Icon, { type IconName } from '../Icon';

export interface RowTexts {
  label: string;
  icon?: IconName;
  /** A second line under the label. */
  detail?: string;
  /** The current setting, at the end of the row. */
  value?: string;
}

const RowContent: FC<RowTexts> = ({ icon, label, detail, value }) => (
  <>
    {icon && <Icon name={icon} color={colors.accentText} />}
    <View style={styles.texts}>
      <View style={styles.firstLine}>
        <Text style={styles.label}>{label}</Text>
        {value !== undefined && <Text style={styles.value}>{value}</Text>}
      </View>
      {detail ? <Text style={typography.detail}>{detail}</Text> : null}
    </View>
  </>
);

export const rowStyles = StyleSheet.create({
  row: { ...layouts.row, gap: spacing.medium, minHeight: 52, paddingHorizontal: 14, paddingVertical: spacing.small },
});

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  firstLine: { ...layouts.row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.small },
  label: { ...typography.body, maxWidth: '100%' },
  value: { ...typography.detail, maxWidth: '100%', fontSize: 15 },
});

export default RowContent;

import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import Icon, { type IconName } from '../Icon';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import Field, { fieldStyles } from './Field';

interface Props {
  label: string;
  /** Null while nothing is picked. */
  text: string | null;
  icon: IconName;
  onPress: () => void;
  leadingIcon?: IconName;
  onClear?: () => void;
  problem?: string;
}

/** A field whose value is picked somewhere else. */
const PickerField: FC<Props> = ({ label, text, icon, onPress, leadingIcon, onClear, problem }) => {
  const { t } = useLocale();
  const shown = text ?? t('common.notSet');
  const canClear = onClear !== undefined && text !== null;
  return (
    <Field label={label} problem={problem}>
      <View style={[fieldStyles.box, problem !== undefined && fieldStyles.invalid]}>
        <Tappable aria-label={`${label}: ${shown}`} onPress={onPress} style={[styles.value, canClear && styles.flush]}>
          {leadingIcon && <Icon name={leadingIcon} color={colors.accentText} />}
          <Text style={[styles.text, text === null && styles.unset]}>{shown}</Text>
          {!canClear && <Icon name={icon} color={colors.accentText} />}
        </Tappable>
        {canClear && (
          <IconButton
            icon="close-circle"
            size={20}
            color={colors.secondaryText}
            label={t('common.clearField', { field: label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: {
    ...layouts.row,
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.tight,
  },
  flush: { paddingRight: 0 },
  text: { ...typography.body, flex: 1, minWidth: 0 },
  unset: { color: colors.secondaryText },
});

export default PickerField;

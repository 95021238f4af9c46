import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import Field, { type Binding, fieldStyles } from './Field';

interface Props<Fields extends FieldValues, Draft>
  extends
    Binding<Fields, Draft, string>,
    Pick<
      TextInputProps,
      'autoCapitalize' | 'autoFocus' | 'inputMode' | 'multiline' | 'placeholder' | 'selectTextOnFocus'
    > {
  unit?: string;
  /** A control at the end of the field. */
  action?: ReactNode;
}

const TextField = <Fields extends FieldValues, Draft>({
  control,
  name,
  label,
  unit,
  action,
  ...input
}: Props<Fields, Draft>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, fieldState.invalid && fieldStyles.invalid]}>
        <TextInput
          {...input}
          ref={field.ref}
          aria-label={unit ? `${label}, ${unit}` : label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.faintText}
          style={[styles.input, input.multiline && styles.lines]}
        />
        {unit ? (
          <Text aria-hidden numberOfLines={1} style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {action}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: { ...typography.body, flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 14 },
  lines: { minHeight: 88, maxHeight: 140, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  unit: { ...typography.detail, maxWidth: '40%', paddingRight: spacing.medium },
});

export default TextField;

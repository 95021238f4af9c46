import type { FC, PropsWithChildren } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layouts, spacing, surfaces, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { explainProblem } from '../../validation/problems';
import ErrorMessage from '../ErrorMessage';

/** What ties a field to the form value that it edits. */
export interface Binding<Fields extends FieldValues, Draft, Value> {
  control: Control<Fields, unknown, Draft>;
  name: FieldPathByValue<Fields, Value>;
  label: string;
}

interface Props extends PropsWithChildren {
  label: string;
  /** A schema's message. */
  problem?: string;
}

/** The label above a control and the error below it. */
const Field: FC<Props> = ({ label, problem, children }) => {
  const { t, format } = useLocale();
  return (
    <View style={styles.field}>
      <Text style={typography.label}>{label}</Text>
      {children}
      {problem !== undefined && <ErrorMessage message={explainProblem(problem, t, format)} />}
    </View>
  );
};

export const fieldStyles = StyleSheet.create({
  box: { ...surfaces.field, ...layouts.row },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});

export default Field;

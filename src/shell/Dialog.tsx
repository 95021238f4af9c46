import type { FC } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from '../components';
import { colors, layouts, radii, spacing, surfaces, typography } from '../constants/theme';
import { useLocale, useModalLayer } from '../hooks';
import type { Question } from '../overlays';

interface Props {
  question: Question<unknown>;
  onAnswer: (answer: unknown) => void;
}

const Dialog: FC<Props> = ({ question: { title, message, choices, cancelLabel }, onAnswer }) => {
  const { t } = useLocale();
  const cancel = (): void => onAnswer(null);
  useModalLayer(cancel);
  return (
    <View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={cancel}
      style={styles.layer}
    >
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <Text role="heading" style={typography.title}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
        {choices.map(({ label, answer, isDestructive }, index) => (
          <Button
            key={label}
            testID={index === 0 ? 'dialog-confirm' : undefined}
            kind={isDestructive ? 'destructive' : 'primary'}
            label={label}
            onPress={() => onAnswer(answer)}
          />
        ))}
        <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...layouts.cover, ...layouts.centered, padding: spacing.large, backgroundColor: colors.scrim },
  card: { ...surfaces.card, flexGrow: 0, width: '100%', maxWidth: 380, maxHeight: '90%', borderRadius: radii.sheet },
  content: { gap: spacing.small, padding: 20 },
  message: { ...typography.detail, marginBottom: spacing.small, fontSize: 15, lineHeight: 21 },
});

export default Dialog;

import { type FC, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, IconButton } from '../components';
import { colors, FLOATING_SHADOW, layouts, radii, spacing, typography } from '../constants/theme';
import { useAttempt, useLocale } from '../hooks';
import { hideToast, type Toast } from '../overlays';

const QUICK_NOTE_MS = 6000;
const OUTCOME_MS = 20_000;
// Above the tab bar and the template strip, so that it covers neither them nor a form's Save.
const LIFT = 148;

const ToastCard: FC<Toast> = ({ message, tone, undo }) => {
  const { t } = useLocale();
  const attempt = useAttempt();
  const bottom = useSafeAreaInsets().bottom + LIFT;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, tone ? OUTCOME_MS : QUICK_NOTE_MS);
    return () => clearTimeout(timer);
  }, [message, tone]);

  return (
    <View style={[styles.layer, { bottom }]}>
      <View style={[styles.toast, tone === 'error' && styles.error]}>
        {tone === 'error' && <Icon name="alert-circle" color={colors.error} style={styles.icon} />}
        {tone === 'success' && <Icon name="check-circle" color={colors.done} style={styles.icon} />}
        <Text role={tone === 'error' ? 'alert' : 'status'} testID={tone && `${tone}-message`} style={styles.message}>
          {message}
        </Text>
        {undo && (
          <Button
            isCompact
            kind="plain"
            label={t('common.undo')}
            onPress={() => {
              hideToast();
              attempt(undo);
            }}
            style={styles.undo}
          />
        )}
        <IconButton
          icon="close"
          size={18}
          color={colors.secondaryText}
          label={t('common.dismiss')}
          onPress={hideToast}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...layouts.row,
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  error: { borderColor: colors.errorFill, backgroundColor: colors.errorTint },
  icon: { marginRight: spacing.small },
  message: { ...typography.detail, flex: 1, minWidth: 0, paddingVertical: spacing.small, color: colors.text },
  undo: { paddingRight: 0 },
});

export default ToastCard;

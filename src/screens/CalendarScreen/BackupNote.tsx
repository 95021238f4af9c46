import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { isBackupDue } from '../../backup/backupTracker';
import { Icon, IconButton, Tappable } from '../../components';
import { colors, COMPACT_FONT_SCALE, layouts, spacing, surfaces, typography } from '../../constants/theme';
import { useCore, useExportBackup, useLocale, useToday } from '../../hooks';

/** Appears once changes have gone a month without a backup. */
const BackupNote: FC = () => {
  const { backups } = useCore();
  const { t } = useLocale();
  const today = useToday();
  const isDue = useStore(backups.status, (status) => isBackupDue(status, today));
  const { exportBy, isExporting } = useExportBackup();
  if (!isDue) {
    return null;
  }
  return (
    <View testID="backup-note" style={styles.note}>
      <Tappable disabled={isExporting} onPress={() => exportBy('share')} style={styles.body}>
        <Icon name="shield-alert-outline" color={colors.secondaryText} />
        <View style={layouts.fill}>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={typography.caption}>
            {t('backup.overdue')}
          </Text>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.action}>
            {t('backup.export')}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="close"
        size={18}
        color={colors.secondaryText}
        label={t('common.dismiss')}
        onPress={backups.dismissNote}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  note: { ...surfaces.field, ...layouts.row },
  body: { ...layouts.row, flex: 1, alignSelf: 'stretch', gap: spacing.small, paddingLeft: spacing.medium },
  action: { ...typography.label, color: colors.accentText },
});

export default BackupNote;

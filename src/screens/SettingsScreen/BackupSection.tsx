import type { FC } from 'react';
import { useStore } from 'zustand';
import { readKeptAt } from '../../backup/storage';
import { Row, RowGroup, Section } from '../../components';
import {
  useCore,
  useDescribeMoment,
  useExportBackup,
  useLocale,
  useRestoreBackup,
  useRestoreKeptCopy,
  useStoredData,
} from '../../hooks';

const BackupSection: FC = () => {
  const { t } = useLocale();
  const describeMoment = useDescribeMoment();
  const lastBackupAt = useStore(useCore().backups.status, (status) => status.lastBackupAt);
  const keptAt = useStoredData(['keptAt'], readKeptAt);
  const { exportBy, isExporting } = useExportBackup();
  const restoreBackup = useRestoreBackup();
  const restoreKeptCopy = useRestoreKeptCopy();

  return (
    <Section title={t('backup.title')}>
      <RowGroup>
        <Row
          testID="backup-export"
          icon="export-variant"
          label={t('backup.export')}
          detail={lastBackupAt ? t('backup.last', { when: describeMoment(lastBackupAt) }) : t('backup.never')}
          disabled={isExporting}
          onPress={() => exportBy('share')}
        />
        <Row
          icon="content-save-outline"
          label={t('backup.save')}
          disabled={isExporting}
          onPress={() => exportBy('save')}
        />
        <Row testID="backup-restore" icon="backup-restore" label={t('restore.pick')} onPress={restoreBackup} />
        {keptAt && (
          <Row
            icon="undo-variant"
            label={t('restore.goBack')}
            detail={t('restore.keptCopy.made', { when: describeMoment(keptAt) })}
            onPress={restoreKeptCopy}
          />
        )}
      </RowGroup>
    </Section>
  );
};

export default BackupSection;

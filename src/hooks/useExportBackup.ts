import { useState } from 'react';
import { exportBackup, type ExportWay } from '../backup/exportBackup';
import { type BackupRefusal, explainRefusal } from '../backup/refusal';
import { askToConfirm, showToast } from '../overlays';
import { useAttempt } from './useAttempt';
import { useCore, useLocale } from './useCore';

interface BackupExport {
  exportBy(way: ExportWay): Promise<void>;
  isExporting: boolean;
}

/** Needs no navigator, so the recovery screen can use it. */
export function useExportBackup(): BackupExport {
  const core = useCore();
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const [isExporting, setIsExporting] = useState(false);

  const isWantedAnyway = (refusal: BackupRefusal): Promise<boolean> =>
    askToConfirm({
      title: t('backup.unrestorable.title'),
      message: t('backup.unrestorable.message', { cause: explainRefusal(refusal, t, format) }),
      confirmLabel: t('backup.unrestorable.confirm'),
    });

  const wasSent = (): Promise<boolean> =>
    askToConfirm({
      title: t('backup.unsure.title'),
      message: t('backup.unsure.message'),
      confirmLabel: t('backup.unsure.yes'),
      cancelLabel: t('backup.unsure.no'),
    });

  const exportBy: BackupExport['exportBy'] = (way) =>
    attempt(async () => {
      setIsExporting(true);
      try {
        if ((await exportBackup(core, way, { isWantedAnyway, wasSent })) === 'exported') {
          showToast({ message: t(`backup.exported.${way}`) });
        }
      } catch {
        showToast({ tone: 'error', message: t('backup.exportFailed') });
      }
      setIsExporting(false);
    });

  return { exportBy, isExporting };
}

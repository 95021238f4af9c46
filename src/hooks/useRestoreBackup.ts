import { useNavigation } from '@react-navigation/native';
import { readBackup } from '../backup/readBackup';
import { BackupRefusal, explainRefusal } from '../backup/refusal';
import { restoreOfferStore } from '../backup/restoreOffer';
import { readKeptCopy } from '../backup/storage';
import type { Restorable } from '../backup/types';
import { hideToast, showToast } from '../overlays';
import { useAttempt } from './useAttempt';
import { useCore, useLocale } from './useCore';

// A smaller file is checked before a note about it could be read.
const SLOW_FILE_BYTES = 1_000_000;

function useRestorePreview(load: () => Promise<Restorable | null>): () => Promise<void> {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const attempt = useAttempt();

  return () =>
    attempt(async () => {
      hideToast();
      try {
        const backup = await load();
        if (backup) {
          restoreOfferStore.setState({ backup });
          navigation.navigate('RestorePreview');
        }
      } catch (error) {
        const cause = error instanceof BackupRefusal ? explainRefusal(error, t, format) : t('backup.faults.unreadable');
        showToast({ tone: 'error', message: t('restore.refused', { cause }) });
      }
    });
}

/** Picks a file, checks it, and opens the preview or says what is wrong. */
export function useRestoreBackup(): () => Promise<void> {
  const { files } = useCore().services;
  const { t } = useLocale();
  return useRestorePreview(async () => {
    const file = await files.pick();
    if (file && file.size > SLOW_FILE_BYTES) {
      showToast({ message: t('restore.checking') });
    }
    return file && readBackup(file).finally(hideToast);
  });
}

/** Opens the preview on the data that the last restore replaced. */
export function useRestoreKeptCopy(): () => Promise<void> {
  const { database } = useCore();
  return useRestorePreview(() => database.read(readKeptCopy));
}

import { useNavigation } from '@react-navigation/native';
import { explainRefusal, ImportRefusal } from '../csv/faults';
import { importOfferStore } from '../csv/importOffer';
import { previewImport } from '../csv/previewImport';
import { readImportFile } from '../csv/readImportFile';
import { hideToast, showToast } from '../overlays';
import { useAttempt } from './useAttempt';
import { useCore, useLocale } from './useCore';

// A smaller file is read before a note about it could be.
const SLOW_FILE_BYTES = 500_000;

/** Picks a CSV file, and opens its preview or says what is wrong with it. */
export function useImportHistory(): () => Promise<void> {
  const core = useCore();
  const navigation = useNavigation();
  const { t } = useLocale();
  const attempt = useAttempt();

  async function pickAndPreview(): Promise<void> {
    hideToast();
    const picked = await core.services.files.pick();
    if (!picked) {
      return;
    }
    if (picked.size > SLOW_FILE_BYTES) {
      showToast({ message: t('historyImport.reading') });
    }
    const plan = await previewImport(core, await readImportFile(picked));
    hideToast();
    importOfferStore.setState({ offer: { fileName: picked.name, plan } });
    navigation.navigate('ImportPreview');
  }

  const showRefusal = (error: unknown): void =>
    showToast({
      tone: 'error',
      message: explainRefusal(error instanceof ImportRefusal ? error : new ImportRefusal('unreadable'), t),
    });

  return () => attempt(() => pickAndPreview().catch(showRefusal));
}

import { useEffect } from 'react';
import { restoreBackup } from '../../backup/restoreBackup';
import { restoreOfferStore } from '../../backup/restoreOffer';
import type { Restorable } from '../../backup/types';
import { type LongWriteState, useCore, useFirst, useLongWrite } from '../../hooks';
import { showToast } from '../../overlays';

interface RestoreRun extends LongWriteState {
  backup: Restorable | null;
  restore(backup: Restorable): Promise<void>;
}

/** The offered backup and the course of restoring it. */
export function useRestoreRun(): RestoreRun {
  const core = useCore();
  const offered = useFirst(restoreOfferStore.getState().backup);
  const [state, run] = useLongWrite(offered !== null);

  // From here on only this screen holds the records, so they are freed when it closes.
  useEffect(() => restoreOfferStore.setState({ backup: null }), []);

  const restore: RestoreRun['restore'] = (backup) =>
    run(async (onProgress) => {
      await restoreBackup(core, backup, onProgress);
      // In the language that the backup has just brought.
      showToast({ tone: 'success', message: core.state.getState().t(`restore.${backup.source}.finished`) });
    });

  return { ...state, backup: offered, restore };
}

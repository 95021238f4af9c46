import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { restoreBackup } from '../../backup/restoreBackup';
import { restoreOfferStore } from '../../backup/restoreOffer';
import type { Restorable } from '../../backup/types';
import { useAttempt, useCore } from '../../hooks';
import { showToast } from '../../overlays';

interface RestoreRun {
  backup: Restorable | null;
  phase: 'asking' | 'restoring' | 'failed' | 'finished';
  /** From 0 to 1. */
  progress: number;
  restore(backup: Restorable): Promise<void>;
}

/** The offered backup and the course of restoring it. The screen cannot be left halfway, and closes at the end. */
export function useRestoreRun(): RestoreRun {
  const core = useCore();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [{ backup: offered }] = useState(restoreOfferStore.getState);
  const [phase, setPhase] = useState<RestoreRun['phase']>(offered ? 'asking' : 'finished');
  const [progress, setProgress] = useState(0);

  // From here on only this screen holds the records, so they are freed when it closes.
  useEffect(() => restoreOfferStore.setState({ backup: null }), []);
  usePreventRemove(phase === 'restoring', () => undefined);
  useEffect(() => {
    if (phase === 'finished') {
      navigation.goBack();
    }
  }, [navigation, phase]);

  const restore: RestoreRun['restore'] = (backup) =>
    attempt(async () => {
      setProgress(0);
      setPhase('restoring');
      try {
        await restoreBackup(core, backup, setProgress);
        // In the language that the backup has just brought.
        showToast({ tone: 'success', message: core.state.getState().t(`restore.${backup.source}.finished`) });
        setPhase('finished');
      } catch {
        setPhase('failed');
      }
    });

  return { backup: offered, phase, progress, restore };
}

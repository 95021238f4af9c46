import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAttempt } from './useAttempt';

export interface LongWriteState {
  /** From 0 to 1; null before the write starts, and after it fails. */
  progress: number | null;
  hasFailed: boolean;
}

type Write = (onProgress: (share: number) => void) => Promise<void>;

/** For a restore or an import: its screen cannot be left halfway, and closes at the end or with nothing to write. */
export function useLongWrite(hasWork: boolean): [LongWriteState, (write: Write) => Promise<void>] {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isOver, setIsOver] = useState(!hasWork);

  usePreventRemove(progress !== null && !isOver, () => undefined);
  useEffect(() => {
    if (isOver) {
      navigation.goBack();
    }
  }, [isOver, navigation]);

  const run = (write: Write): Promise<void> =>
    attempt(async () => {
      setHasFailed(false);
      setProgress(0);
      try {
        await write(setProgress);
        setIsOver(true);
      } catch {
        setProgress(null);
        setHasFailed(true);
      }
    });

  return [{ progress, hasFailed }, run];
}

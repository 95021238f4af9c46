import { useAttempt, useCore } from '../../hooks';
import type { Settings } from '../../settings/types';

/** A setting that cannot be stored stays as it was, and the user is told. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const core = useCore();
  const attempt = useAttempt();
  return (changes) => attempt(() => core.changeSettings(changes));
}

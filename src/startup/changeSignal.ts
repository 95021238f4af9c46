/** `resume` is a return to the foreground, or midnight. `restore` follows the commit and settings of a restore. */
export type ChangeCause = 'launch' | 'data' | 'settings' | 'resume' | 'permission' | 'restore';

/** Brings something outside the database up to date, given all that has happened since its last run. */
export type Follower = (causes: ReadonlySet<ChangeCause>) => Promise<void>;

export interface ChangeSignal {
  emit(cause: ChangeCause): void;
  subscribe(listener: (cause: ChangeCause) => void): () => void;
  /** A follower never overlaps itself, and a burst of changes costs it one more run. */
  follow(follower: Follower): void;
  /** Resolves once every follower has caught up. */
  settled(): Promise<void>;
}

export function createChangeSignal(): ChangeSignal {
  const listeners = new Set<(cause: ChangeCause) => void>();
  const runs = new Set<Promise<void>>();

  return {
    emit: (cause) => listeners.forEach((listener) => listener(cause)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    follow(follower) {
      let waiting = new Set<ChangeCause>();
      let lastRun = Promise.resolve();
      const catchUp = (): Promise<void> => {
        const causes = waiting;
        waiting = new Set();
        return follower(causes);
      };
      listeners.add((cause) => {
        if (waiting.size === 0) {
          // The change is already saved, so a failure here costs nothing that the next run cannot make good.
          const run: Promise<void> = lastRun
            .then(catchUp)
            .catch(() => undefined)
            .finally(() => runs.delete(run));
          runs.add(run);
          lastRun = run;
        }
        waiting.add(cause);
      });
    },
    async settled() {
      while (runs.size > 0) {
        await Promise.all(runs);
      }
    },
  };
}

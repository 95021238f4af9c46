/** Carries links that do not come through the system, such as a tapped notification's, to the navigator. */
export interface LinkInbox {
  open(link: string): void;
  subscribe(listener: (link: string) => void): () => void;
}

/** A link that arrives before the screens do waits for them. */
export function createLinkInbox(): LinkInbox {
  let waiting: string | null = null;
  const keep = (link: string): void => {
    waiting = link;
  };
  let deliver = keep;

  return {
    open: (link) => deliver(link),
    subscribe(listener) {
      deliver = listener;
      if (waiting !== null) {
        listener(waiting);
        waiting = null;
      }
      return () => {
        deliver = keep;
      };
    },
  };
}

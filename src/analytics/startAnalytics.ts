import type { Core } from '../startup/types';

/** Follows the opt-out, and hands over the queue whenever the app comes to the foreground. */
export function startAnalytics({ services: { analytics }, state, changes }: Core): void {
  changes.subscribe((cause) => {
    if (cause === 'launch' || cause === 'settings') {
      analytics.setEnabled(state.getState().settings.analyticsEnabled);
    } else if (cause === 'resume') {
      analytics.flush();
    }
  });
}

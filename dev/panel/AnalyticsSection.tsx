import type { FC } from 'react';
import { useStore } from 'zustand';
import type { EventName } from '../../src/analytics/types';
import { groupBy } from '../../src/utils/collections';
import { previewServices } from '../previewServices';

const tally = (events: EventName[]): string =>
  [...groupBy(events, (name) => name)].map(([name, uses]) => `${name} ×${uses.length}`).join(', ') || 'nothing';

const AnalyticsSection: FC = () => {
  const { queued, sent } = useStore(previewServices.analytics.recording);
  return (
    <section>
      <h2>Analytics</h2>
      <p>
        <strong>In the queue:</strong> <span data-testid="dev-analytics-queue">{tally(queued)}</span>
      </p>
      <p>
        <strong>Handed to the sender:</strong> {tally(sent)}
      </p>
    </section>
  );
};

export default AnalyticsSection;

import { type FC, useTransition } from 'react';
import { previewTools } from '../previewTools';

const ACTIONS: Record<string, () => Promise<void>> = {
  'Load three months': () => previewTools.loadSample({ days: 92 }),
  'Load ten years': () => previewTools.loadSample({ days: 3653 }),
  Reset: previewTools.reset,
};

const HistorySection: FC = () => {
  const [isWorking, startWork] = useTransition();
  return (
    <section>
      <h2>Sample history</h2>
      <div className="controls">
        {Object.entries(ACTIONS).map(([label, action]) => (
          <button key={label} disabled={isWorking} onClick={() => startWork(action)}>
            {label}
          </button>
        ))}
      </div>
      <p>{isWorking ? 'Working…' : 'Each replaces the records in this browser.'}</p>
    </section>
  );
};

export default HistorySection;

import type { FC } from 'react';
import { useStore } from 'zustand';
import type { HealthStore } from '../../test/fakeSteps';
import { previewTools } from '../previewTools';

const MODES: Record<HealthStore['mode'], string> = {
  allowed: 'Allowed',
  unasked: 'Not asked yet',
  denied: 'Denied',
  unavailable: 'No health store',
  failing: 'Fails',
  silent: 'Never answers',
};

const { health } = previewTools.services.steps;

// On a phone these change while the app is away, so the app finds out as it would on coming back.
async function change(changes: Partial<HealthStore>): Promise<void> {
  health.setState(changes);
  (await previewTools.getCore()).resume();
}

const StepsSection: FC = () => {
  const { count, mode, timesAsked, timesOpened } = useStore(health);
  return (
    <section>
      <h2>Health store</h2>
      <div className="controls">
        <input
          type="number"
          min={0}
          max={999_999}
          aria-label="Step count"
          placeholder="No data"
          value={count ?? ''}
          onChange={({ target }) => change({ count: target.valueAsNumber >= 0 ? target.valueAsNumber : null })}
        />
        <select
          aria-label="Access to steps"
          value={mode}
          onChange={({ target }) => change({ mode: target.value as HealthStore['mode'] })}
        >
          {Object.entries(MODES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
      <p>The app reads it while steps are on in Settings.</p>
      <p>
        Permission requests: {timesAsked}. Health app opened: {timesOpened}.
      </p>
    </section>
  );
};

export default StepsSection;

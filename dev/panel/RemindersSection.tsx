import { type FC, useState } from 'react';
import { useStore } from 'zustand';
import { dateTimeInZone, dayOf, timeOf } from '../../src/dates';
import { answerReminder } from '../../src/reminders/answerReminder';
import type { NotificationPermission, NotificationResponse, ScheduledNotification } from '../../src/services/notifier';
import { previewServices } from '../previewServices';
import { previewTools } from '../previewTools';

const { notifier, readClock } = previewServices;

function describeTrigger({ fireAt, repeatsDaily }: ScheduledNotification): string {
  const dateTime = dateTimeInZone(fireAt, readClock().zone);
  return `${dayOf(dateTime)} ${timeOf(dateTime)}${repeatsDaily ? ', then daily' : ''}`;
}

/** As when the user comes back from the system's settings. */
async function switchPermission(permission: NotificationPermission): Promise<void> {
  notifier.state.setState({ permission, openedSettings: null });
  (await previewTools.getCore()).resume();
}

const RemindersSection: FC = () => {
  const { permission, scheduled, openedSettings } = useStore(notifier.state);
  const [fired, setFired] = useState<ScheduledNotification | null>(null);

  const respond = (action: NotificationResponse['action']): void => {
    setFired(null);
    answerReminder(previewServices, { action, workoutId: fired?.workout?.id ?? null });
  };

  return (
    <section>
      <h2>Notifications</h2>
      <label className="controls">
        Notification permission
        <select value={permission} onChange={({ target }) => switchPermission(target.value as NotificationPermission)}>
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {openedSettings && <p>A phone would show its settings now. Change the permission here.</p>}
      {fired && (
        <p className="controls">
          <button onClick={() => respond('open')}>Tap “{fired.title}”</button>
          {fired.workout && <button onClick={() => respond('markDone')}>{fired.workout.doneLabel}</button>}
        </p>
      )}
      {scheduled.size === 0 && <p>Nothing is scheduled.</p>}
      <ul>
        {notifier.list().map((notification) => (
          <li key={notification.id} data-testid="dev-reminder" className="reminder">
            <span>
              <strong>{notification.title}</strong> {describeTrigger(notification)}
              <br /> {notification.body}
            </span>
            <button onClick={() => setFired(notification)}>Fire</button>
          </li>
        ))}
      </ul>
    </section>
  );
};

export default RemindersSection;

import { useEffect, useState } from 'react';
import { useCore } from './useCore';

/** The page of the system's settings that stands in the way of reminders, if one does. */
export function useNotificationTrouble(): 'notifications' | 'alarms' | null {
  const { services, changes } = useCore();
  const [trouble, setTrouble] = useState<'notifications' | 'alarms' | null>(null);

  useEffect(() => {
    const { notifier } = services;
    const check = (): Promise<void> =>
      Promise.all([notifier.getPermission(), notifier.isPunctual()]).then(
        ([permission, isPunctual]) =>
          setTrouble(permission === 'denied' ? 'notifications' : isPunctual ? null : 'alarms'),
        () => setTrouble(null),
      );
    check();
    return changes.subscribe((cause) => (cause === 'resume' || cause === 'permission') && check());
  }, [services, changes]);

  return trouble;
}

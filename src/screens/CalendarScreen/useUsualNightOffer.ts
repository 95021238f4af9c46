import { useEffect, useReducer } from 'react';
import { instantInZone } from '../../dates';
import { useCore, useStoredData, useToday } from '../../hooks';
import { readNight } from '../../sleep/storage';
import type { SleepTimes } from '../../sleep/types';
import { readUsualTimes } from '../../sleep/usualTimes';

/** The usual times, while today's night is unlogged and the usual wake time has passed. */
export function useUsualNightOffer(): SleepTimes | null {
  const { services, changes } = useCore();
  const today = useToday();
  const [, readClockAgain] = useReducer((readings: number) => readings + 1, 0);
  const times = useStoredData(['usual night', today], async (sql) =>
    (await readNight(sql, today)) ? null : readUsualTimes(sql),
  );
  const { now, zone } = services.readClock();
  const untilWaking = times ? instantInZone(today, times.wakeTime, zone) - now : 0;

  useEffect(() => changes.subscribe((cause) => cause === 'resume' && readClockAgain()), [changes]);
  useEffect(() => {
    const waking = untilWaking > 0 ? setTimeout(readClockAgain, untilWaking) : undefined;
    return () => clearTimeout(waking);
  }, [untilWaking]);

  return times && untilWaking <= 0 ? times : null;
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readSteps, type StepsReading } from '../steps/readSteps';
import { useCore, useSettings, useToday } from './useCore';

const STEPS_KEY = 'steps';

/** Undefined until the health store has answered. While steps are off, the store is left alone. */
export function useTodaySteps(): StepsReading | undefined {
  const { services, changes } = useCore();
  const queries = useQueryClient();

  useEffect(
    () =>
      changes.subscribe(async (cause) => {
        if (cause === 'resume' || cause === 'permission') {
          // A first read that is still under way would otherwise count as the fresh one.
          await queries.cancelQueries({ queryKey: [STEPS_KEY] });
          await queries.invalidateQueries({ queryKey: [STEPS_KEY] }, { cancelRefetch: false });
        }
      }),
    [changes, queries],
  );

  return useQuery({
    queryKey: [STEPS_KEY, useToday()],
    queryFn: () => readSteps(services.steps),
    enabled: useSettings().stepsEnabled,
    staleTime: 0,
  }).data;
}

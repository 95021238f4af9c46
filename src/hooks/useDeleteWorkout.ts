import { ask } from '../overlays';
import { joinDetails } from '../utils/text';
import { countLaterPlans, deleteWorkoutAndLaterPlans, deleteWorkouts } from '../workouts/actions';
import { describeEffort } from '../workouts/describe';
import type { Workout } from '../workouts/types';
import { useCore, useLocale } from './useCore';

/** Asks, deletes, and resolves to whether it did. A plan can take the later plans from its template with it. */
export function useDeleteWorkout(): (workout: Workout, title: string) => Promise<boolean> {
  const core = useCore();
  const { t, format } = useLocale();
  return async (workout, title) => {
    const later = await countLaterPlans(core, workout);
    const alone = {
      label: t(later > 0 ? 'workoutForm.deleteOnlyThis' : 'common.delete'),
      answer: () => deleteWorkouts(core, [workout.id]),
      isDestructive: true,
    };
    const withLater = {
      label: t('workoutForm.deleteWithLater', { count: later }),
      answer: () => deleteWorkoutAndLaterPlans(core, workout),
      isDestructive: true,
    };
    const remove = await ask({
      title: t('common.deleteNamed', { name: title }),
      message: joinDetails(format.heading(workout.date, 'full'), describeEffort(workout, format)),
      choices: later > 0 ? [alone, withLater] : [alone],
    });
    await remove?.();
    return remove !== null;
  };
}

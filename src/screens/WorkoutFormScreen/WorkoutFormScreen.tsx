import type { FC } from 'react';
import { readLikeliestTypeId } from '../../activities/usage';
import { Screen } from '../../components';
import { useCatalog, useStoredData, useToday } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import { readLastTime } from '../../templates/history';
import { draftOf } from '../../workouts/buildWorkout';
import { workoutTable } from '../../workouts/storage';
import { newWorkoutDraft } from '../../workouts/workoutForm';
import WorkoutForm from './WorkoutForm';

const WorkoutFormScreen: FC<StackProps<'WorkoutForm'>> = ({ route: { params, key } }) => {
  const today = useToday();
  const catalog = useCatalog();
  const start = useStoredData(['workout form', key], async (sql) => {
    const { id, date = today } = params;
    const stored = id === undefined ? null : await workoutTable.find(sql, id);
    return {
      stored,
      draft: stored ? draftOf(stored) : newWorkoutDraft(date, today, await readLikeliestTypeId(sql, today)),
      lastTime: stored?.templateId ? await readLastTime(sql, stored) : null,
    };
  });
  return start && catalog ? <WorkoutForm {...start} catalog={catalog} /> : <Screen />;
};

export default WorkoutFormScreen;

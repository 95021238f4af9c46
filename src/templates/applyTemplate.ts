import type { Undo } from '../database/types';
import { type Day, todayAt } from '../dates';
import type { Core } from '../startup/types';
import { deleteWorkouts, restorePlan } from '../workouts/actions';
import { buildWorkout, reviseWorkout } from '../workouts/buildWorkout';
import { statusFor } from '../workouts/rules';
import { workoutTable } from '../workouts/storage';
import type { Workout } from '../workouts/types';
import { readTemplateWorkouts } from './history';
import type { Template } from './types';

/** A plan gets a reminder when the template has a default time. */
export const workoutFromTemplate = (core: Core, template: Template, date: Day, status: Workout['status']): Workout =>
  buildWorkout(core, {
    date,
    status,
    templateId: template.id,
    activityTypeId: template.activityTypeId,
    startTime: template.defaultTime,
    durationMin: template.durationMin,
    distanceKm: template.distanceKm,
    note: '',
    wantsReminder: true,
  });

interface Applied {
  outcome: 'logged' | 'planned' | 'completed' | 'alreadyPlanned';
  workout: Workout;
  undo?: Undo;
}

/** Puts a template on a day, today unless one is given. A plan from it on that day never gets a twin. */
export const applyTemplate = (core: Core, template: Template, day?: Day): Promise<Applied> =>
  core.database.write(async (sql) => {
    const today = todayAt(core.services.readClock());
    const date = day ?? today;
    const status = statusFor(date, today);
    const sameDay = await readTemplateWorkouts(sql, template.id, { from: date, to: date });
    const plan = sameDay.find((workout) => workout.status === 'planned');
    if (plan && status === 'planned') {
      return { outcome: 'alreadyPlanned', workout: plan };
    }

    const workout = plan ? reviseWorkout(core, plan, { status }) : workoutFromTemplate(core, template, date, status);
    await workoutTable.save(sql, [workout]);
    return plan
      ? { outcome: 'completed', workout, undo: () => restorePlan(core, plan) }
      : { outcome: status === 'done' ? 'logged' : 'planned', workout, undo: () => deleteWorkouts(core, [workout.id]) };
  });

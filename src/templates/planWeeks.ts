import * as z from 'zod';
import type { Sql, Undo } from '../database/types';
import {
  dateTimeAt,
  type Day,
  listDays,
  type Moment,
  nearestSupportedDay,
  shiftDay,
  timeOf,
  todayAt,
  weekdayOf,
} from '../dates';
import type { Core } from '../startup/types';
import { dayField } from '../validation/fields';
import { problem } from '../validation/problems';
import { deleteWorkouts } from '../workouts/actions';
import { workoutTable } from '../workouts/storage';
import { workoutFromTemplate } from './applyTemplate';
import { readTemplateWorkouts } from './history';
import type { Template } from './types';

export const MAX_PLANNED_WEEKS = 52;

export const weeklyPlanSchema = z.object({
  firstDay: dayField,
  weekdays: z.array(z.int().min(0).max(6)).min(1, problem('noWeekday')),
  weeks: z.int().min(1).max(MAX_PLANNED_WEEKS),
});

export type WeeklyPlan = z.infer<typeof weeklyPlanSchema>;

/** Today, unless the template's time has already passed. */
export function earliestPlanDay({ defaultTime }: Template, moment: Moment): Day {
  const hasPassed = defaultTime !== null && defaultTime <= timeOf(dateTimeAt(moment));
  return shiftDay(todayAt(moment), hasPassed ? 1 : 0);
}

/** The days that a plan would fill, and how many it would skip because they already have the template. */
export async function readPlanDays(
  sql: Sql,
  templateId: string,
  { firstDay, weekdays, weeks }: WeeklyPlan,
): Promise<{ days: Day[]; skipped: number }> {
  const range = { from: firstDay, to: nearestSupportedDay(shiftDay(firstDay, weeks * 7 - 1)) };
  const wanted = listDays(range).filter((day) => weekdays.includes(weekdayOf(day)));
  const taken = new Set((await readTemplateWorkouts(sql, templateId, range)).map((workout) => workout.date));
  const days = wanted.filter((day) => !taken.has(day));
  return { days, skipped: wanted.length - days.length };
}

export const planWeeks = (core: Core, template: Template, plan: WeeklyPlan): Promise<{ count: number; undo: Undo }> =>
  core.database.write(async (sql) => {
    const { days } = await readPlanDays(sql, template.id, weeklyPlanSchema.parse(plan));
    const workouts = days.map((day) => workoutFromTemplate(core, template, day, 'planned'));
    await workoutTable.insert(sql, workouts);
    const ids = workouts.map((workout) => workout.id);
    return { count: ids.length, undo: () => deleteWorkouts(core, ids) };
  });

import type { ActivityType } from '../../activities/types';
import { dateTimeAt } from '../../dates';
import { indexBy } from '../../utils/collections';
import { reviseWorkout } from '../../workouts/buildWorkout';
import { readCatalog } from '../../workouts/naming';
import { readWorkouts, workoutTable } from '../../workouts/storage';
import { type Workout, workoutSchema } from '../../workouts/types';
import { createTypeFinder } from '../activities/createTypeFinder';
import { checked, RowError, rowProblem } from '../faults';
import type { WorkoutFormat, WorkoutRow } from '../formats/types';
import {
  attemptRows,
  createTwinCheck,
  type Numbered,
  type Planning,
  rangeOf,
  readRows,
  readTakenIds,
} from './planning';

export const LONG_WORKOUT_MIN = 720;

export const isLongWorkout = ({ durationMin }: Workout): boolean => durationMin > LONG_WORKOUT_MIN;

const twinKey = ({ date, startTime, durationMin, status, activityTypeId }: Workout): string =>
  `${date} ${startTime} ${durationMin} ${status} ${activityTypeId}`;

function readWorkoutRows(planning: Planning, format: WorkoutFormat): Numbered<WorkoutRow>[] {
  const sessions = new Set<string>();
  return readRows(planning, (reader, { number, cells }) => {
    if (!format.hasRowPerSet) {
      return format.read(reader);
    }
    const session = `${cells.start}\n${cells.end}\n${cells.duration}`;
    if (sessions.has(session)) {
      planning.plan.mergedRows.push(number);
      return null;
    }
    const workout = format.read(reader);
    sessions.add(session);
    return workout;
  });
}

export async function planWorkouts(planning: Planning, format: WorkoutFormat): Promise<void> {
  const { core, sql, plan } = planning;
  const rows = readWorkoutRows(planning, format);
  const catalog = await readCatalog(sql);
  const stored = await readWorkouts(sql, rangeOf(rows.map(({ item }) => item.date)));
  const isNewWorkout = createTwinCheck(plan, new Set(stored.map(twinKey)));
  const isNewId = createTwinCheck(plan, await readTakenIds(sql, workoutTable, rows));
  const templates = indexBy([...catalog.templates.values()].reverse(), (template) => template.name);
  const createdTypes: ActivityType[] = [];
  const findType = createTypeFinder([...catalog.activityTypes.values()], createdTypes, core.services.createId);
  const now = dateTimeAt(core.services.readClock());

  function toWorkout(item: WorkoutRow): Workout {
    if (item.durationMin === 0) {
      throw new RowError({ problem: rowProblem('underAMinute') });
    }
    const workout = checked(workoutSchema, {
      id: item.id ?? core.services.createId(),
      date: item.date,
      startTime: item.startTime,
      durationMin: item.durationMin,
      distanceKm: item.distanceKm ?? null,
      activityTypeId: findType(item),
      templateId: templates.get(item.templateName ?? '')?.id ?? null,
      status: item.status ?? 'done',
      note: item.note,
      reminderAt: null,
      notificationId: null,
      createdAt: item.createdAt ?? now,
      updatedAt: item.updatedAt ?? now,
    });
    return item.wantsReminder
      ? { ...reviseWorkout(core, workout, { wantsReminder: true }), updatedAt: workout.updatedAt }
      : workout;
  }

  for (const { row, item } of rows) {
    const workout = attemptRows(plan, [row], () => toWorkout(item));
    if (workout && (item.id === undefined ? isNewWorkout(row, twinKey(workout)) : isNewId(row, item.id))) {
      plan.additions.workouts.push(workout);
      if (isLongWorkout(workout)) {
        plan.longWorkoutRows.push(row);
      }
    }
  }
  const usedTypeIds = new Set(plan.additions.workouts.map((workout) => workout.activityTypeId));
  plan.additions.activityTypes = createdTypes.filter((type) => usedTypeIds.has(type.id));
}

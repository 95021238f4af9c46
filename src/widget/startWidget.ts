import { todayAt } from '../dates';
import type { Core } from '../startup/types';
import { readCatalog } from '../workouts/naming';
import { readWorkouts } from '../workouts/storage';
import { buildSnapshot, snapshotRange } from './buildSnapshot';

/** Hands the widget a new snapshot whenever what it shows has changed. */
export function startWidget({ services, database, state, changes }: Core): void {
  let published: string | undefined;

  changes.follow(async () => {
    const today = todayAt(services.readClock());
    const { workouts, catalog } = await database.read(async (sql) => ({
      workouts: await readWorkouts(sql, snapshotRange(today)),
      catalog: await readCatalog(sql),
    }));
    const snapshot = JSON.stringify(buildSnapshot(workouts, { ...state.getState(), today, catalog }));
    // iOS rations how often a widget is redrawn.
    if (snapshot !== published) {
      // A hand-over that fails may still have replaced the old snapshot.
      published = undefined;
      await services.widget.publish(snapshot);
      published = snapshot;
    }
  });
}

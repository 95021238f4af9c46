import { deleteActivityType, setArchived } from '../../activities/actions';
import type { ActivityType } from '../../activities/types';
import { countTypeUses } from '../../activities/usage';
import { useAskToDelete, useCore, useLocale } from '../../hooks';
import { askToConfirm } from '../../overlays';
import { joinDetails } from '../../utils/text';

/** Deletes an unused type, offers to archive a used one, and resolves to whether it did either. */
export function useDeleteActivityType(): (type: ActivityType) => Promise<boolean> {
  const core = useCore();
  const { t } = useLocale();
  const askToDelete = useAskToDelete();

  return async ({ id, name }) => {
    const { workouts, templates } = await core.database.read((sql) => countTypeUses(sql, id));
    const uses = joinDetails(
      workouts > 0 && t('common.workoutCount', { count: workouts }),
      templates > 0 && t('templates.count', { count: templates }),
    );
    if (uses === '') {
      return askToDelete(t('common.deleteNamed', { name }), t('activities.deleteUnused'), () =>
        deleteActivityType(core, id),
      );
    }
    const wantsArchive = await askToConfirm({
      title: t('activities.inUseTitle', { name }),
      message: t('activities.inUse', { uses }),
      confirmLabel: t('activities.archive'),
    });
    if (wantsArchive) {
      await setArchived(core, id, true);
    }
    return wantsArchive;
  };
}

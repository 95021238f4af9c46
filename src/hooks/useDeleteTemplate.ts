import { deleteTemplate } from '../templates/actions';
import { countTemplateWorkouts } from '../templates/history';
import type { Template } from '../templates/types';
import { useAskToDelete } from './useAskToDelete';
import { useCore, useLocale } from './useCore';

/** Asks, deletes, and resolves to whether it did. */
export function useDeleteTemplate(): (template: Template) => Promise<boolean> {
  const core = useCore();
  const { t } = useLocale();
  const askToDelete = useAskToDelete();
  return async ({ id, name }) => {
    const count = await core.database.read((sql) => countTemplateWorkouts(sql, id));
    const message = count > 0 ? t('templates.deleteUsed', { count }) : t('templates.deleteUnused');
    return askToDelete(t('common.deleteNamed', { name }), message, () => deleteTemplate(core, id));
  };
}

import { askToConfirm } from '../overlays';
import { useLocale } from './useCore';

type AskToDelete = (title: string, message: string, remove: () => Promise<unknown>) => Promise<boolean>;

/** Asks, removes if the user agrees, and resolves to whether they did. */
export function useAskToDelete(): AskToDelete {
  const { t } = useLocale();
  return async (title, message, remove) => {
    const isSure = await askToConfirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
    if (isSure) {
      await remove();
    }
    return isSure;
  };
}

import { askToConfirm } from '../overlays';
import { useLocale } from './useCore';

export function useAskToDelete(): (title: string, message: string) => Promise<boolean> {
  const { t } = useLocale();
  return (title, message) => askToConfirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}

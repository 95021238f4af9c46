import { useCore, useLocale } from '../../hooks';
import { askToConfirm } from '../../overlays';
import { saveNight } from '../../sleep/actions';
import { timesOf } from '../../sleep/buildNight';
import { describeTimes } from '../../sleep/describe';
import type { NightDraft, SleepEntry } from '../../sleep/types';
import { joinDetails } from '../../utils/text';

/** Saves, after asking if that would replace another night. Resolves to whether it did. */
export function useSaveNight(id?: string): (draft: NightDraft) => Promise<boolean> {
  const core = useCore();
  const { t, format } = useLocale();

  const askToReplace = (night: SleepEntry): Promise<boolean> =>
    askToConfirm({
      title: t('sleepForm.replaceTitle'),
      message: t('sleepForm.replaceMessage', {
        night: joinDetails(
          format.day(night.nightDate, 'dayMonth'),
          format.duration(night.durationMin),
          describeTimes(timesOf(night), format),
        ),
      }),
      confirmLabel: t('sleepForm.replace'),
      isDestructive: true,
    });

  return async (draft) => {
    const outcome = await saveNight(core, draft, { id });
    if ('inTheWay' in outcome) {
      if (!(await askToReplace(outcome.inTheWay))) {
        return false;
      }
      await saveNight(core, draft, { id, mayReplace: true });
    }
    core.services.analytics.track('night-logged');
    return true;
  };
}

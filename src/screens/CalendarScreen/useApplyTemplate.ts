import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Day } from '../../dates';
import { useAttempt, useCore } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import { showToast } from '../../overlays';
import { applyTemplate } from '../../templates/applyTemplate';
import type { Template } from '../../templates/types';

/** Puts a template on a day and offers Undo. Without a day it is a tap: it goes on today, and its form opens. */
export function useApplyTemplate(): (template: Template, day?: Day) => Promise<void> {
  const navigation = useNavigation<TabProps<'Calendar'>['navigation']>();
  const core = useCore();
  const attempt = useAttempt();

  return useCallback(
    (template, day) =>
      attempt(async () => {
        // A second tap can land while the first one's form is still sliding in.
        if (!navigation.isFocused()) {
          return;
        }
        const { outcome, workout, undo } = await applyTemplate(core, template, day);
        const { t, format, today } = core.state.getState();
        const isTap = day === undefined;
        core.services.analytics.track(isTap ? 'template-tapped' : 'template-dropped');
        if (isTap) {
          navigation.navigate('WorkoutForm', { id: workout.id });
        }
        showToast({
          message: t(`templates.applied.${outcome}`, {
            name: template.name,
            day: format.shortDay(workout.date, today),
          }),
          undo: undo && (() => undo().then(() => isTap && navigation.popTo('Tabs'))),
        });
      }),
    [attempt, core, navigation],
  );
}

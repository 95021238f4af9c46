import type { FC } from 'react';
import { Controller } from 'react-hook-form';
import { FormScreen, type IconName, WhenField } from '../../components';
import { useCore, useEditor, useLocale } from '../../hooks';
import { showToast } from '../../overlays';
import { earliestPlanDay, planWeeks, weeklyPlanSchema } from '../../templates/planWeeks';
import type { Template } from '../../templates/types';
import PlanSummary from './PlanSummary';
import WeekCountField from './WeekCountField';
import WeekdaysField from './WeekdaysField';

interface Props {
  template: Template;
  icon: IconName;
}

const PlanWeeksForm: FC<Props> = ({ template, icon }) => {
  const core = useCore();
  const { t } = useLocale();
  const editor = useEditor({
    schema: weeklyPlanSchema,
    initial: { firstDay: earliestPlanDay(template, core.services.readClock()), weekdays: [], weeks: 4 },
    async save(plan) {
      const { count, undo } = await planWeeks(core, template, plan);
      core.services.analytics.track('weeks-planned');
      showToast(
        count > 0 ? { message: t('planWeeks.planned', { count }), undo } : { message: t('planWeeks.nothingNew') },
      );
    },
  });
  const { control } = editor.form;

  return (
    <FormScreen title={t('planWeeks.title')} editor={editor} saveLabel={t('planWeeks.save')}>
      <PlanSummary control={control} template={template} icon={icon} />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdaysField weekdays={field.value} onChange={field.onChange} problem={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="weeks"
        render={({ field }) => <WeekCountField weeks={field.value} onChange={field.onChange} />}
      />
      <WhenField control={control} name="firstDay" mode="date" label={t('planWeeks.firstDay')} />
    </FormScreen>
  );
};

export default PlanWeeksForm;

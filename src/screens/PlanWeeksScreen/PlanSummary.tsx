import type { FC } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Card, IconBadge, type IconName } from '../../components';
import { layouts, typography } from '../../constants/theme';
import { useLocale, useStoredData } from '../../hooks';
import { readPlanDays, type WeeklyPlan } from '../../templates/planWeeks';
import type { Template } from '../../templates/types';
import { joinDetails } from '../../utils/text';
import { styles } from './styles';

interface Props {
  control: Control<WeeklyPlan, unknown, WeeklyPlan>;
  template: Template;
  icon: IconName;
}

const PlanSummary: FC<Props> = ({ control, template, icon }) => {
  const { t, format } = useLocale();
  const [firstDay, weekdays, weeks] = useWatch({ control, name: ['firstDay', 'weekdays', 'weeks'] });
  const plan = { firstDay, weekdays, weeks };
  const { days = [], skipped = 0 } =
    useStoredData(['plan days', template.id, plan], (sql) => readPlanDays(sql, template.id, plan)) ?? {};

  const summary = joinDetails(
    days.length > 0 && t('common.workoutCount', { count: days.length }),
    days.length > 0 && format.range({ from: days[0], to: days[days.length - 1] }),
    skipped > 0 && t('planWeeks.skipped', { count: skipped }),
  );

  return (
    <Card style={styles.summary}>
      <IconBadge icon={icon} />
      <View style={layouts.fill}>
        <Text style={typography.heading}>{template.name}</Text>
        <Text accessibilityLiveRegion="polite" style={typography.detail}>
          {summary || t('planWeeks.intro')}
        </Text>
      </View>
    </Card>
  );
};

export default PlanSummary;

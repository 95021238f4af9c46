import type { FC } from 'react';
import { Screen } from '../../components';
import { useCatalog } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import { activityIcon } from '../../workouts/naming';
import PlanWeeksForm from './PlanWeeksForm';

const PlanWeeksScreen: FC<StackProps<'PlanWeeks'>> = ({ route }) => {
  const catalog = useCatalog();
  const template = catalog?.templates.get(route.params.templateId);
  return catalog && template ? (
    <PlanWeeksForm template={template} icon={activityIcon(template, catalog)} />
  ) : (
    <Screen />
  );
};

export default PlanWeeksScreen;

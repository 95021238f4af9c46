import type { FC } from 'react';
import { Screen } from '../../components';
import { useCatalog } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import ActivityTypeForm from './ActivityTypeForm';

const ActivityTypeFormScreen: FC<StackProps<'ActivityTypeForm'>> = (props) => {
  const catalog = useCatalog();
  return catalog ? <ActivityTypeForm {...props} types={catalog.activityTypes} /> : <Screen />;
};

export default ActivityTypeFormScreen;

import type { FC } from 'react';
import type { ActivityType } from '../../activities/types';
import { type ActivityGroup, ActivityList, Screen, ScreenHeader } from '../../components';
import { useLocale } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import ActivityTypeRow from './ActivityTypeRow';

const ActivityTypesScreen: FC<StackProps<'ActivityTypes'>> = ({ navigation }) => {
  const { t } = useLocale();

  const group = (types: ActivityType[]): ActivityGroup[] => [
    { title: t('activities.custom'), data: types.filter((type) => !type.archived && !type.builtin) },
    { title: t('activities.archived'), data: types.filter((type) => type.archived) },
    { title: t('activities.builtin'), data: types.filter((type) => !type.archived && type.builtin) },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('activities.title')} exit="back" />
      <ActivityList
        group={group}
        renderType={(type) => <ActivityTypeRow type={type} />}
        onCreate={(name) => navigation.navigate('ActivityTypeForm', { name })}
      />
    </Screen>
  );
};

export default ActivityTypesScreen;

import type { FC } from 'react';
import { drawableIcon } from '../../activities/icons';
import type { ActivityType } from '../../activities/types';
import { readRecentTypeIds } from '../../activities/usage';
import { type ActivityGroup, ActivityList, RadioRow, Screen, ScreenHeader } from '../../components';
import { useLocale, useStoredData, useToday } from '../../hooks';
import type { StackProps } from '../../navigation/types';

const ActivityPickerScreen: FC<StackProps<'ActivityPicker'>> = ({ navigation, route }) => {
  const { selectedId, returnTo } = route.params;
  const { t } = useLocale();
  const today = useToday();
  const recentIds = useStoredData(['recent types', today], (sql) => readRecentTypeIds(sql, today));

  const recentFirst = (ids: string[], types: ActivityType[]): ActivityGroup[] => [
    { title: t('activities.recent'), data: ids.flatMap((id) => types.filter((type) => type.id === id)) },
    { title: t('activities.all'), data: types.filter((type) => !type.archived && !ids.includes(type.id)) },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('activities.field')} exit="back" />
      {recentIds && (
        <ActivityList
          group={(types) => recentFirst(recentIds, types)}
          renderType={({ id, name, icon }) => (
            <RadioRow
              icon={drawableIcon(icon)}
              label={name}
              isSelected={id === selectedId}
              onPress={() => navigation.popTo(returnTo, { pickedTypeId: id }, { merge: true })}
            />
          )}
          onCreate={(name) => navigation.navigate('ActivityTypeForm', { name, returnTo })}
        />
      )}
    </Screen>
  );
};

export default ActivityPickerScreen;

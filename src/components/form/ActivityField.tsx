import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '../../hooks';
import type { FormWithType, StackParams } from '../../navigation/types';
import { activityIcon, type Catalog, workoutTitle } from '../../workouts/naming';
import type { Binding } from './Field';
import PickerField from './PickerField';

interface Props<Fields extends FieldValues, Draft> extends Omit<Binding<Fields, Draft, string>, 'label'> {
  catalog: Catalog;
}

const ActivityField = <Fields extends FieldValues, Draft>({
  control,
  name,
  catalog,
}: Props<Fields, Draft>): ReactElement => {
  const navigation = useNavigation();
  const route = useRoute<RouteProp<StackParams, FormWithType>>();
  const { t } = useLocale();
  const { value: activityTypeId, onChange } = useController({ control, name }).field;

  const { pickedTypeId } = route.params;
  useEffect(() => {
    if (pickedTypeId !== undefined) {
      onChange(pickedTypeId);
    }
  }, [pickedTypeId, onChange]);

  return (
    <PickerField
      label={t('activities.field')}
      text={workoutTitle({ activityTypeId, templateId: null }, catalog, t)}
      leadingIcon={activityIcon({ activityTypeId }, catalog)}
      icon="chevron-right"
      onPress={() => navigation.navigate('ActivityPicker', { selectedId: activityTypeId, returnTo: route.name })}
    />
  );
};

export default ActivityField;

import { type FC, useRef } from 'react';
import { Controller } from 'react-hook-form';
import { saveActivityType } from '../../activities/actions';
import { activityName } from '../../activities/activityName';
import { ICON_CHOICES } from '../../activities/icons';
import { typeFormSchema } from '../../activities/typeForm';
import { FormScreen, TextField } from '../../components';
import { useCore, useEditor, useFirst, useLocale } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import type { Catalog } from '../../workouts/naming';
import IconPicker from './IconPicker';
import { useDeleteActivityType } from './useDeleteActivityType';

interface Props extends StackProps<'ActivityTypeForm'> {
  types: Catalog['activityTypes'];
}

const ActivityTypeForm: FC<Props> = ({ navigation, route, types }) => {
  const { id, name = '', returnTo } = route.params;
  const core = useCore();
  const { t } = useLocale();
  const deleteType = useDeleteActivityType();
  const stored = useFirst(id === undefined ? undefined : types.get(id));
  const savedId = useRef<string>(undefined);
  const takenNames = Array.from(types.values(), (type) => activityName(type, t)).filter(
    (taken) => taken !== stored?.name,
  );

  const editor = useEditor({
    schema: typeFormSchema(takenNames),
    initial: { name: stored?.name ?? name, icon: stored?.icon ?? ICON_CHOICES[0] },
    async save(draft) {
      savedId.current = (await saveActivityType(core, draft, stored)).id;
      core.services.analytics.track('activity-type-saved');
    },
    leave: returnTo && (() => navigation.popTo(returnTo, { pickedTypeId: savedId.current }, { merge: true })),
  });
  const { control } = editor.form;

  return (
    <FormScreen
      title={t(stored ? 'activities.field' : 'activities.create')}
      editor={editor}
      onDelete={stored && (() => deleteType(stored))}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconPicker icon={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
};

export default ActivityTypeForm;

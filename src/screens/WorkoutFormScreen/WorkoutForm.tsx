import { useNavigation } from '@react-navigation/native';
import { type FC, useState } from 'react';
import { ActivityField, Button, EffortFields, FormScreen, TextField, WhenField } from '../../components';
import { useCore, useDeleteWorkout, useEditor, useFirst, useLocale } from '../../hooks';
import { templateDraftOf } from '../../templates/templateForm';
import { addWorkout, editWorkout } from '../../workouts/actions';
import { type Catalog, workoutTitle } from '../../workouts/naming';
import type { Workout, WorkoutDraft } from '../../workouts/types';
import { workoutForm } from '../../workouts/workoutForm';
import LastTime from './LastTime';
import StatusFields from './StatusFields';

interface Props {
  stored: Workout | null;
  draft: WorkoutDraft;
  lastTime: Workout | null;
  catalog: Catalog;
}

const WorkoutForm: FC<Props> = ({ catalog, ...opened }) => {
  const { stored, draft, lastTime } = useFirst(opened);
  const navigation = useNavigation();
  const core = useCore();
  const { t, format } = useLocale();
  const deleteWorkout = useDeleteWorkout();
  const [rules] = useState(() => workoutForm(draft, format));
  const editor = useEditor({
    ...rules,
    async save(edited) {
      await (stored ? editWorkout(core, stored, edited) : addWorkout(core, edited));
      core.services.analytics.track('workout-saved');
    },
  });
  const { control, handleSubmit } = editor.form;
  const title = workoutTitle(draft, catalog, t);
  const isFromTemplate = draft.templateId !== null;

  const saveAsTemplate = handleSubmit((edited) =>
    navigation.navigate('TemplateForm', { draft: templateDraftOf(edited, workoutTitle(edited, catalog, t)) }),
  );

  return (
    <FormScreen
      title={isFromTemplate ? title : t('common.workout')}
      editor={editor}
      onDelete={stored ? () => deleteWorkout(stored, title) : undefined}
    >
      {isFromTemplate && <LastTime workout={lastTime} />}
      <ActivityField control={control} name="activityTypeId" catalog={catalog} />
      <EffortFields control={control} />
      <WhenField control={control} name="date" mode="date" label={t('common.date')} />
      <WhenField control={control} name="startTime" mode="time" label={t('workoutForm.startTime')} isOptional />
      <StatusFields form={editor.form} followsDate={!stored} />
      <TextField control={control} name="note" label={t('common.note')} multiline />
      {stored && (
        <Button kind="plain" icon="cards-outline" label={t('workoutForm.saveAsTemplate')} onPress={saveAsTemplate} />
      )}
    </FormScreen>
  );
};

export default WorkoutForm;

import type { FC } from 'react';
import { Controller } from 'react-hook-form';
import { FieldPair, FormScreen, TextField, WhenField } from '../../components';
import type { Day } from '../../dates';
import { useCore, useDeleteNight, useEditor, useFirst, useLocale, useToday } from '../../hooks';
import { timesOf } from '../../sleep/buildNight';
import { lastLoggableNight, nightFormSchema } from '../../sleep/nightForm';
import type { SleepEntry, SleepTimes } from '../../sleep/types';
import NightPreview from './NightPreview';
import RatingField from './RatingField';
import { useSaveNight } from './useSaveNight';

interface Props {
  nightDate: Day;
  edited: SleepEntry | null;
  usualTimes: SleepTimes;
}

const SleepForm: FC<Props> = ({ nightDate, usualTimes, ...props }) => {
  // A night logged for this date while the form is open must be asked about, not silently edited.
  const edited = useFirst(props.edited);
  const { readClock } = useCore().services;
  const { t } = useLocale();
  const today = useToday();
  const deleteNight = useDeleteNight();
  const editor = useEditor({
    schema: nightFormSchema(readClock, edited),
    initial: {
      nightDate,
      ...(edited ? timesOf(edited) : usualTimes),
      rating: edited?.rating ?? null,
      note: edited?.note ?? '',
    },
    save: useSaveNight(edited?.id),
  });
  const { control } = editor.form;

  return (
    <FormScreen title={t('common.sleep')} editor={editor} onDelete={edited ? () => deleteNight(edited) : undefined}>
      <NightPreview control={control} edited={edited} />
      <WhenField
        control={control}
        name="nightDate"
        mode="date"
        label={t('sleepForm.wakeDate')}
        lastDay={lastLoggableNight(today)}
      />
      <FieldPair>
        <WhenField control={control} name="bedtime" mode="time" icon="weather-night" label={t('sleepForm.bedtime')} />
        <WhenField
          control={control}
          name="wakeTime"
          mode="time"
          icon="weather-sunset-up"
          label={t('sleepForm.wakeTime')}
        />
      </FieldPair>
      <Controller
        control={control}
        name="rating"
        render={({ field }) => <RatingField rating={field.value} onChange={field.onChange} />}
      />
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
};

export default SleepForm;

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { Text } from 'react-native';
import { Button, EntryCard, Icon, SwipeToDelete } from '../../../components';
import { colors, workoutStateColors } from '../../../constants/theme';
import { dateTimeInZone, timeOf } from '../../../dates';
import { useAttempt, useCore, useDeleteWorkout, useLocale, useSettings, useToday } from '../../../hooks';
import { showToast } from '../../../overlays';
import { joinDetails } from '../../../utils/text';
import { markWorkoutDone, moveWorkoutToToday } from '../../../workouts/actions';
import { describeEffort } from '../../../workouts/describe';
import { activityIcon, type Catalog, workoutTitle } from '../../../workouts/naming';
import { currentReminderInstant, stateOf } from '../../../workouts/rules';
import type { Workout } from '../../../workouts/types';
import { styles } from './styles';

interface Props {
  workout: Workout;
  catalog: Catalog;
  isNarrow: boolean;
}

const WorkoutCard: FC<Props> = ({ workout, catalog, isNarrow }) => {
  const { id, startTime, note } = workout;
  const { navigate } = useNavigation();
  const core = useCore();
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const deleteWorkout = useDeleteWorkout();
  const state = stateOf(workout, useToday());
  const hasRoomBeside = !isNarrow && state === 'planned';

  const name = workoutTitle(workout, catalog, t);
  const details = joinDetails(startTime && format.time(startTime), describeEffort(workout, format));
  const moment = core.services.readClock();
  const remindAt = currentReminderInstant(workout, useSettings().workoutLeadMin, moment);
  const reminderTime = remindAt !== null && format.time(timeOf(dateTimeInZone(remindAt, moment.zone)));

  const change = (action: typeof markWorkoutDone, message: string) => (): Promise<void> =>
    attempt(async () => showToast({ message, undo: await action(core, id) }));
  const actions = state !== 'done' && (
    <>
      <Button
        isCompact
        label={t('common.markDone')}
        onPress={change(markWorkoutDone, t('calendar.markedDone', { name }))}
        style={styles.grow}
      />
      {state === 'missed' && (
        <Button
          isCompact
          kind="secondary"
          label={t('calendar.moveToToday')}
          onPress={change(moveWorkoutToToday, t('calendar.movedToToday', { name }))}
          style={styles.grow}
        />
      )}
    </>
  );

  return (
    <SwipeToDelete onDelete={() => attempt(() => deleteWorkout(workout, name))}>
      <EntryCard
        icon={activityIcon(workout, catalog)}
        title={name}
        details={
          <>
            {state === 'missed' && <Text style={styles.missed}>{`${t('workoutStates.missed')} · `}</Text>}
            {details}
            {reminderTime && (
              <>
                {' · '}
                <Icon name="bell-outline" size={13} color={colors.secondaryText} />
                {`\u00a0${reminderTime}`}
              </>
            )}
          </>
        }
        note={note}
        stripe={workoutStateColors[state]}
        spokenLabel={joinDetails(
          name,
          t(`workoutStates.${state}`),
          details,
          reminderTime && `${t('workoutForm.reminder')} ${reminderTime}`,
          note,
        )}
        onPress={() => navigate('WorkoutForm', { id })}
        accessory={state === 'done' && <Icon name="check-circle" size={24} color={colors.done} />}
        {...(hasRoomBeside ? { action: actions } : { footer: actions })}
      />
    </SwipeToDelete>
  );
};

export default WorkoutCard;

import type { FC } from 'react';
import { type StyleProp, Text, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components';
import { colors, workoutStateColors } from '../../../constants/theme';
import type { WorkoutState } from '../../../workouts/types';
import { styles } from './styles';

interface Props {
  icon: IconName;
  state: WorkoutState;
  count?: number;
  /** For a coloured ground, where the state's own colour would not show. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** A done workout is its bare icon. A planned one has a dashed ring, and a missed one is struck through as well. */
const WorkoutMark: FC<Props> = ({ icon, state, count = 1, style, ...props }) => {
  const isDone = state === 'done';
  const color = props.color ?? (isDone ? colors.text : workoutStateColors[state]);
  return (
    <View style={[styles.mark, !isDone && [styles.plannedMark, { borderColor: color }], style]}>
      <Icon name={icon} size={isDone ? 17 : 13} color={color} />
      {state === 'missed' && <View style={[styles.strike, { backgroundColor: color }]} />}
      {count > 1 && (
        <Text allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      )}
    </View>
  );
};

export default WorkoutMark;

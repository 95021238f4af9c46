import { memo } from 'react';
import { Text } from 'react-native';
import { Icon } from '../../../components';
import { colors, COMPACT_FONT_SCALE } from '../../../constants/theme';
import { dayOfMonth } from '../../../dates';
import { styles, toneColors } from './styles';
import type { Tile } from './tileOf';
import WorkoutMark from './WorkoutMark';

interface Props {
  tile: Tile;
  isNarrow?: boolean;
}

/** "7 h" has room to be large; "10 Std." has not. */
const hoursSize = (text: string, isNarrow?: boolean): number =>
  isNarrow ? Math.min(13.5, 63 / Math.min(text.length, 6)) : Math.min(15, 78 / text.length);

const TileFace = ({ tile, isNarrow }: Props) => {
  const { date, tone, isToday, duration, workout } = tile;
  const color = toneColors[tone].text;
  return (
    <>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.date, isToday ? styles.today : { color }, isToday && tone === 'trained' && styles.todayOnAccent]}
      >
        {dayOfMonth(date)}
      </Text>
      {workout && <WorkoutMark {...workout} color={tone === 'plain' ? undefined : color} style={styles.cornerMark} />}
      {duration && (
        <Text
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.duration, isNarrow && styles.narrowDuration, { color }]}
        >
          <Text style={[styles.hours, { fontSize: hoursSize(duration[0], isNarrow) }]}>{duration[0]}</Text>
          {`\n${duration[1] ?? ' '}`}
        </Text>
      )}
      {tile.hasRatingStep && (
        <Icon name="arrow-down-bold" size={isNarrow ? 10 : 12} color={color} style={styles.ratingStep} />
      )}
      {tile.invitesEntry && <Icon name="plus" size={16} color={colors.ghost} style={styles.plus} />}
    </>
  );
};

export default memo(TileFace);

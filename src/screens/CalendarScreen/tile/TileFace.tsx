import { memo } from 'react';
import { PixelRatio, Text } from 'react-native';
import { Icon } from '../../../components';
import { colors, COMPACT_FONT_SCALE } from '../../../constants/theme';
import { dayOfMonth } from '../../../dates';
import type { Room } from '../types';
import { roomStyles, styles, toneColors } from './styles';
import type { Tile } from './tileOf';
import WorkoutMark from './WorkoutMark';

interface Props {
  tile: Tile;
  room?: Room;
}

/** "7 h" and "10 h" can be large; "7 Std." and "45 min" cannot. */
const LONGEST_LARGE_TEXT = 4;

const TileFace = ({ tile, room = 'regular' }: Props) => {
  const { date, tone, isToday, duration, workout } = tile;
  const color = toneColors[tone].text;
  const sized = roomStyles[room];
  return (
    <>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[sized.date, isToday ? styles.today : { color }, isToday && tone === 'trained' && styles.todayOnAccent]}
      >
        {dayOfMonth(date)}
      </Text>
      {workout && <WorkoutMark {...workout} color={tone === 'plain' ? undefined : color} style={sized.mark} />}
      {duration && (
        <Text
          numberOfLines={2}
          // Android shrinks such text even when it fits, so it is only for enlarged text.
          adjustsFontSizeToFit={PixelRatio.getFontScale() > 1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[sized.duration, { color }]}
        >
          <Text style={duration[0].length > LONGEST_LARGE_TEXT ? sized.longHours : sized.hours}>{duration[0]}</Text>
          {`\n${duration[1] ?? ' '}`}
        </Text>
      )}
      {tile.hasRatingStep && <Icon name="arrow-down-bold" color={color} style={sized.ratingStep} />}
      {tile.invitesEntry && <Icon name="plus" size={16} color={colors.ghost} style={styles.plus} />}
    </>
  );
};

export default memo(TileFace);

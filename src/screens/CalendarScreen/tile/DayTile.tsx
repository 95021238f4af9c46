import { type FC, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { InView } from '../inView';
import type { Room } from '../types';
import { styles, toneFills } from './styles';
import TileFace from './TileFace';
import type { Tile } from './tileOf';

interface Props {
  tile: Tile;
  room?: Room;
  style: StyleProp<ViewStyle>;
}

const DayTile: FC<Props> = ({ tile, room, style }) => (
  <View testID={useContext(InView) ? `day-${tile.date}` : undefined} style={[styles.tile, toneFills[tile.tone], style]}>
    <TileFace tile={tile} room={room} />
  </View>
);

export default DayTile;

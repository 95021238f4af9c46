import { type FC, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { InView } from '../inView';
import { styles, toneFills } from './styles';
import TileFace from './TileFace';
import type { Tile } from './tileOf';

interface Props {
  tile: Tile;
  isNarrow?: boolean;
  style: StyleProp<ViewStyle>;
}

const DayTile: FC<Props> = ({ tile, isNarrow, style }) => (
  <View testID={useContext(InView) ? `day-${tile.date}` : undefined} style={[styles.tile, toneFills[tile.tone], style]}>
    <TileFace tile={tile} isNarrow={isNarrow} />
  </View>
);

export default DayTile;

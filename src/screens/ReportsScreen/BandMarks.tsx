import type { FC } from 'react';
import { Path } from 'react-native-svg';
import { type Box, boxesPath } from '../../components/charts';
import { bandColors } from '../../constants/theme';
import { type Band, BANDS } from '../../sleep/bands';

interface Props {
  boxesOf: (band: Band) => Box[];
  radius: number;
}

/** Any number of nights as four paths. */
const BandMarks: FC<Props> = ({ boxesOf, radius }) =>
  BANDS.map((band) => <Path key={band} d={boxesPath(boxesOf(band), radius)} fill={bandColors[band].fill} />);

export default BandMarks;

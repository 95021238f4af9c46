import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { dotsPath, linePath, type Point } from './paths';

interface Props {
  /** At least one, from left to right. */
  points: readonly Point[];
  width: number;
  height: number;
}

const DOT_RADIUS = 2.5;
const ROOM_PER_DOT = 8;

const Line = ({ points, width, height }: Props) => {
  const fadeId = useId();
  const line = linePath(points);
  const isSparse = points.length * ROOM_PER_DOT <= width;
  return (
    <>
      <Defs>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H${points[0].x}Z`} fill={`url(#${fadeId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={isSparse ? 2 : 1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isSparse && <Path d={dotsPath(points, DOT_RADIUS)} fill={colors.accentText} />}
    </>
  );
};

export default memo(Line);

import type { FC } from 'react';
import { Path } from 'react-native-svg';
import { Card } from '../../components';
import { type Box, boxesPath, Plot } from '../../components/charts';
import { colors } from '../../constants/theme';
import { type Day, dayOfMonth, listDays } from '../../dates';
import { useLocale, useMeasuredWidth } from '../../hooks';
import type { Report } from '../../reports/types';
import { type Band, BANDS } from '../../sleep/bands';
import BandLegend from './BandLegend';
import BandMarks from './BandMarks';

interface Props {
  report: Report;
}

const COLUMNS = 31;
const ROW_HEIGHT = 13;
const GAP = 2;
const RADIUS = 2;
// Short nights fill less of their cell, so that they stand out without their colour too.
const FILLED_SHARE: Record<Band, number> = { red: 0.55, amber: 0.75, light: 1, teal: 1 };

function cellOf(day: Day, width: number, filledShare = 1): Box {
  const height = (ROW_HEIGHT - GAP) * filledShare;
  return {
    x: ((dayOfMonth(day) - 1) * width) / COLUMNS,
    y: Number(day.slice(5, 7)) * ROW_HEIGHT - GAP / 2 - height,
    width: width / COLUMNS - GAP,
    height,
  };
}

/** A row for each month and a cell for each night. */
const YearPicture: FC<Props> = ({ report: { range, months, nightsByBand } }) => {
  const { t, format } = useLocale();
  const [width, onLayout] = useMeasuredWidth();
  const cells = listDays(range).map((day) => cellOf(day, width));
  const title = t('reports.everyNight');
  const counts = BANDS.map(
    (band) => `${t(`bands.${band}`)}: ${t('common.nightCount', { count: nightsByBand[band].length })}`,
  );
  const levels = months.map(({ start }, row) => ({
    y: (row + 0.5) * ROW_HEIGHT,
    label: format.heading(start, 'monthLetter'),
  }));

  return (
    <Card title={title}>
      <Plot
        summary={[title, ...counts].join('. ')}
        width={width}
        onLayout={onLayout}
        height={months.length * ROW_HEIGHT}
        levels={levels}
      >
        <Path d={boxesPath(cells, RADIUS)} fill={colors.raised} />
        <BandMarks
          radius={RADIUS}
          boxesOf={(band) => nightsByBand[band].map((day) => cellOf(day, width, FILLED_SHARE[band]))}
        />
      </Plot>
      <BandLegend />
    </Card>
  );
};

export default YearPicture;

import type { FC } from 'react';
import { Text, View } from 'react-native';
import { layouts, typography } from '../../constants/theme';
import { useLocale, useMeasuredWidth } from '../../hooks';
import type { FigureName, Report } from '../../reports/types';
import { joinDetails } from '../../utils/text';
import FigureTile from './FigureTile';
import { styles } from './styles';

interface Props {
  report: Report;
  /** False while the header has already moved on to another period. */
  isInView: boolean;
}

const NARROW_WIDTH = 340;

const FigureTiles: FC<Props> = ({ report: { unit, figures, bestNightDate, change }, isInView }) => {
  const { t, format } = useLocale();
  const [width, onLayout] = useMeasuredWidth();

  const drawTile = (name: FigureName, testID: string, date?: string | null) => (
    <FigureTile
      name={name}
      label={joinDetails(t(`reports.figures.${name}`), date && format.day(date, 'dayMonth'))}
      value={figures[name]}
      difference={change?.differences[name] ?? null}
      isNarrow={width > 0 && width < NARROW_WIDTH}
      testID={isInView ? testID : undefined}
    />
  );

  return (
    <View onLayout={onLayout} style={styles.tiles}>
      <View style={layouts.wrappingRow}>
        {drawTile('sessions', 'report-sessions')}
        {drawTile('minutes', 'report-hours')}
        {drawTile('distanceKm', 'report-distance')}
      </View>
      <View style={layouts.wrappingRow}>
        {drawTile('averageNightMin', 'report-average-night')}
        {drawTile('bestNightMin', 'report-best-night', bestNightDate)}
      </View>
      {change && (
        <Text style={typography.caption}>
          {joinDetails(
            t(`reports.change.${unit}`),
            change.firstDays !== null && t('reports.change.firstDays', { count: change.firstDays }),
          )}
        </Text>
      )}
    </View>
  );
};

export default FigureTiles;

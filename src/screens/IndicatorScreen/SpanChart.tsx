import { memo, useState } from 'react';
import { Card, EmptyState, SegmentedControl } from '../../components';
import { useLocale, useStoredData, useToday } from '../../hooks';
import { MIN_CHART_VALUES, readSeries, type Span, SPANS } from '../../indicators/series';
import type { Indicator } from '../../indicators/types';
import SeriesChart from './SeriesChart';
import SeriesFigures from './SeriesFigures';
import { styles } from './styles';

interface Props {
  indicator: Indicator;
  /** Shown until the user picks one. */
  openingSpan: Span;
}

const SpanChart = ({ indicator, openingSpan }: Props) => {
  const { t } = useLocale();
  const today = useToday();
  const [span = openingSpan, setSpan] = useState<Span>();
  const series = useStoredData(['series', indicator.id, span, today], (sql) =>
    readSeries(sql, indicator.id, span, today),
  );

  return (
    <>
      <SegmentedControl
        label={t('indicators.span')}
        options={SPANS.map((value) => ({ value, label: t(`indicators.spans.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <Card style={styles.chart}>
        {series &&
          (series.values.length < MIN_CHART_VALUES ? (
            <EmptyState icon="chart-line" title={t('indicators.addAnother')} message={t('indicators.needsTwoInSpan')} />
          ) : (
            <>
              <SeriesChart indicator={indicator} {...series} />
              <SeriesFigures values={series.values} />
            </>
          ))}
      </Card>
    </>
  );
};

export default memo(SpanChart);

import type { FC } from 'react';
import { Card } from '../../components';
import { ColumnChart } from '../../components/charts';
import { bandColors, colors } from '../../constants/theme';
import type { Day } from '../../dates';
import { useLocale } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { showBriefFigure, showFigure } from '../../reports/showFigure';
import type { Report } from '../../reports/types';
import { bandOf } from '../../sleep/bands';

export const TREND_NAMES = ['sessions', 'minutes', 'distanceKm', 'averageNightMin'] as const;

interface Props {
  name: (typeof TREND_NAMES)[number];
  months: Report['months'];
  onOpen: (month: Day) => void;
}

const nightColor = (minutes: number): string =>
  bandColors[bandOf({ durationMin: Math.round(minutes), rating: null })].fill;

const MonthTrend: FC<Props> = ({ name, months, onOpen }) => {
  const { t, format } = useLocale();
  const title = t(`reports.trends.${name}`, { unit: t(`unitSymbols.${format.distanceUnit}`) });
  const nothing = t('reports.nothingLogged');

  const columns = months.map(({ start, figures: { [name]: value } }) => ({
    value,
    color: name === 'averageNightMin' ? nightColor(value ?? 0) : colors.accent,
    figure: value === null ? NO_VALUE : showBriefFigure(name, value, format),
    label: format.heading(start, 'monthLetter'),
    spokenLabel: `${format.heading(start, 'month')}, ${value === null ? nothing : showFigure(name, value, format)}`,
    onPress: () => onOpen(start),
  }));
  const ranked = columns
    .flatMap(({ value, spokenLabel }) => (value === null ? [] : { value, spokenLabel }))
    .sort((one, other) => other.value - one.value)
    .map(({ spokenLabel }) => spokenLabel);
  const extremes = ranked.length ? t('reports.trendSummary', { highest: ranked[0], lowest: ranked.at(-1) }) : nothing;

  return (
    <Card title={title}>
      <ColumnChart columns={columns} summary={`${title}. ${extremes}`} />
    </Card>
  );
};

export default MonthTrend;

import { useState } from 'react';
import { isWithin, periodRange } from '../../dates';
import { useLocale, useStoredData, useToday } from '../../hooks';
import type { TabParams } from '../../navigation/types';
import { periodFromLink } from '../../reports/periods';
import { readReport } from '../../reports/readReport';
import type { Report, ReportPeriod } from '../../reports/types';

interface ShownReport {
  period: ReportPeriod;
  setPeriod: (period: ReportPeriod) => void;
  /** The previous period's, while this one's is read. */
  report: Report | undefined;
}

/** A new `link` object is an incoming link, and moves to its period. */
export function useReport(link: TabParams['Reports']): ShownReport {
  const today = useToday();
  const { weekStart } = useLocale().format;
  const [followedLink, setFollowedLink] = useState(link);
  const [period, setPeriod] = useState(() => periodFromLink(link?.period, today));
  if (link && link !== followedLink) {
    setFollowedLink(link);
    setPeriod(periodFromLink(link.period, today));
  }
  // A report on the present moves on with it.
  const [knownToday, setKnownToday] = useState(today);
  if (today !== knownToday) {
    setKnownToday(today);
    if (isWithin(knownToday, periodRange(period.unit, period.day, weekStart))) {
      setPeriod({ ...period, day: today });
    }
  }

  const request = { ...period, today, weekStart };
  return { period, setPeriod, report: useStoredData(['report', request], (sql) => readReport(sql, request)) };
}

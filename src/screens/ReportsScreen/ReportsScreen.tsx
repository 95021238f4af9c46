import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, PeriodHeader, Screen, ScrollContent, SegmentedControl } from '../../components';
import { isWithin } from '../../dates';
import { useLocale } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import { hasAnyFigure } from '../../reports/figures';
import FigureTiles from './FigureTiles';
import ReportCards from './ReportCards';
import { styles } from './styles';
import { useReport } from './useReport';

const UNITS = ['month', 'year'] as const;

const ReportsScreen: FC<TabProps<'Reports'>> = ({ navigation, route }) => {
  const { t } = useLocale();
  const { period, setPeriod, report } = useReport(route.params);
  const isFocused = useIsFocused();
  const { unit, day } = period;

  return (
    <Screen isTab>
      <PeriodHeader unit={unit} day={day} onChange={(picked) => setPeriod({ unit, day: picked })} />
      <View style={styles.units}>
        <SegmentedControl
          label={t('tabs.Reports')}
          options={UNITS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={unit}
          onChange={(picked) => setPeriod({ unit: picked, day })}
        />
      </View>
      {report && (
        <ScrollContent key={report.unit}>
          <FigureTiles report={report} isInView={isFocused && report.unit === unit && isWithin(day, report.range)} />
          {hasAnyFigure(report.figures) ? (
            <ReportCards report={report} onOpen={setPeriod} />
          ) : (
            <EmptyState icon="chart-box-outline" title={t('reports.nothingLogged')} message={t('reports.emptyMessage')}>
              <Button
                isCompact
                label={t('reports.openCalendar')}
                onPress={() => navigation.navigate('Calendar', { view: 'month', date: day.slice(0, 7) })}
              />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
};

export default ReportsScreen;

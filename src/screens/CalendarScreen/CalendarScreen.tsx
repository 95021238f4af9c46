import { useIsFocused } from '@react-navigation/native';
import { type FC, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { readLogged } from '../../calendar/storage';
import { CALENDAR_VIEWS, type CalendarMode } from '../../calendar/types';
import { AddButton, PeriodHeader, Screen, SegmentedControl } from '../../components';
import { layouts } from '../../constants/theme';
import { type Day, isWithin, periodRange } from '../../dates';
import { useCatalog, useLocale, useStoredData, useToday } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import BackupNote from './BackupNote';
import WeekStrip from './day/WeekStrip';
import { InView } from './inView';
import LoggingHint from './LoggingHint';
import ModeToggle from './ModeToggle';
import PeriodView from './PeriodView';
import QuickAddSheet from './QuickAddSheet';
import DragLayer from './strip/DragLayer';
import TemplateStrip from './strip/TemplateStrip';
import { styles } from './styles';
import TodaySteps from './TodaySteps';
import type { CalendarContext } from './types';
import { useCalendarPosition } from './useCalendarPosition';
import { useRoom } from './useRoom';
import { useUsualNightOffer } from './useUsualNightOffer';
import UsualNightCard from './UsualNightCard';

const CalendarScreen: FC<TabProps<'Calendar'>> = ({ route }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const catalog = useCatalog();
  // Read before the days are, so that the grid is not drawn and then pushed up.
  const logged = useStoredData(['logged', today], (sql) => readLogged(sql, today));
  const usualTimes = useUsualNightOffer();
  const { view, day, showView, showDay, openDay } = useCalendarPosition(route.params);
  const [mode, setMode] = useState<CalendarMode>('combined');
  const [addingTo, setAddingTo] = useState<Day | null>(null);
  const [room, onLayout] = useRoom();
  const isFocused = useIsFocused();
  const viewport = useRef<View>(null);

  const context = useMemo<CalendarContext | undefined>(
    () => catalog && { t, format, today, catalog, room, openDay, addTo: setAddingTo },
    [t, format, today, catalog, room, openDay],
  );
  const views = useMemo(() => CALENDAR_VIEWS.map((value) => ({ value, label: t(`periods.${value}`) })), [t]);
  // In Month and Week, the + button and the steps are about today.
  const focusDay = view === 'day' ? day : today;
  const showsToday = isWithin(today, periodRange(view, day, format.weekStart));
  const hint = view !== 'day' && logged && <LoggingHint logged={logged} />;
  // A new user must not have to scroll to the hint.
  const isNewInstall = !logged?.anythingEver;

  return (
    <Screen isTab>
      <PeriodHeader unit={view} day={day} onChange={showDay} subtitle={focusDay === today && <TodaySteps />} />
      <View onLayout={onLayout} style={styles.switches}>
        <SegmentedControl label={t('calendar.view')} options={views} value={view} onChange={showView} />
        {view !== 'day' && <ModeToggle mode={mode} onChange={setMode} />}
      </View>
      {context && (
        <DragLayer viewport={viewport} catalog={context.catalog}>
          <View ref={viewport} collapsable={false} style={layouts.fill}>
            <InView value={isFocused}>
              {view === 'day' && <WeekStrip day={day} context={context} />}
              <ScrollView key={view} contentContainerStyle={styles.period}>
                <PeriodView view={view} day={day} mode={mode} context={context} onChange={showDay} />
                {!isNewInstall && hint}
              </ScrollView>
            </InView>
          </View>
          {isNewInstall && hint}
          {showsToday && (
            <View style={styles.prompt}>{usualTimes ? <UsualNightCard times={usualTimes} /> : <BackupNote />}</View>
          )}
          <View style={styles.dock}>
            <TemplateStrip catalog={context.catalog} />
            <AddButton label={t('common.add')} onPress={() => setAddingTo(focusDay)} />
          </View>
          {addingTo && <QuickAddSheet day={addingTo} catalog={context.catalog} onClose={() => setAddingTo(null)} />}
        </DragLayer>
      )}
    </Screen>
  );
};

export default CalendarScreen;

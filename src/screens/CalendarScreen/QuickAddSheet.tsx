import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, RowGroup, Section, Sheet } from '../../components';
import { layouts, spacing } from '../../constants/theme';
import type { Day } from '../../dates';
import { useLocale, useToday } from '../../hooks';
import { lastLoggableNight } from '../../sleep/nightForm';
import { describeEffort } from '../../workouts/describe';
import { activityIcon, type Catalog } from '../../workouts/naming';
import { useApplyTemplate } from './useApplyTemplate';

interface Props {
  day: Day;
  catalog: Catalog;
  onClose: () => void;
}

const QuickAddSheet: FC<Props> = ({ day, catalog, onClose }) => {
  const { navigate } = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const applyTemplate = useApplyTemplate();
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet title={format.heading(day, 'weekdayDayMonth')} onClose={onClose}>
      <View style={styles.content}>
        <View style={layouts.wrappingRow}>
          <Button
            icon="run"
            label={t('common.workout')}
            onPress={closing(() => navigate('WorkoutForm', { date: day }))}
            style={styles.mainChoice}
          />
          <Button
            icon="weather-night"
            label={t('common.sleep')}
            disabled={day > lastLoggableNight(today)}
            onPress={closing(() => navigate('SleepForm', { date: day, isNew: true }))}
            style={styles.mainChoice}
          />
        </View>
        <Button
          isCompact
          kind="secondary"
          icon="chart-line"
          label={t('calendar.indicatorValue')}
          onPress={closing(() => navigate('IndicatorValueForm', { date: day }))}
        />
        {catalog.templates.size > 0 && (
          <Section title={t(day > today ? 'calendar.planFromTemplate' : 'calendar.logFromTemplate')}>
            <RowGroup>
              {Array.from(catalog.templates.values(), (template) => (
                <Row
                  key={template.id}
                  icon={activityIcon(template, catalog)}
                  label={template.name}
                  value={describeEffort(template, format)}
                  onPress={closing(() => applyTemplate(template, day))}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  mainChoice: { flexGrow: 1, minWidth: '40%', minHeight: 64 },
});

export default QuickAddSheet;

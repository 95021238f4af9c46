import { type FC, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layouts, spacing, typography } from '../../constants/theme';
import { type Day, isWithin, periodRange, shiftPeriod, SUPPORTED_DAYS, yearOf } from '../../dates';
import { useLocale } from '../../hooks';
import Button from '../Button';
import IconButton from '../IconButton';
import Sheet from '../sheets/Sheet';

interface Props {
  unit: 'month' | 'year';
  day: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

const CHOICES = 12;
const FIRST_YEAR = yearOf(SUPPORTED_DAYS.from);
const LAST_YEAR = yearOf(SUPPORTED_DAYS.to);

/** Twelve months or twelve years at a time. Above the months, the year opens the years. */
const JumpSheet: FC<Props> = ({ unit, day, onPick, onClose }) => {
  const { t, format } = useLocale();
  const [listed, setListed] = useState(unit);
  const [year, setYear] = useState(yearOf(day));
  const yearsPerPage = listed === 'year' ? CHOICES : 1;
  const firstYear = year - ((year - FIRST_YEAR) % yearsPerPage);
  const starts = Array.from({ length: CHOICES }, (_, index) => shiftPeriod(listed, `${firstYear}-01-01`, index));

  const choose = (start: Day): void => {
    if (listed === unit) {
      onPick(start);
    } else {
      setYear(yearOf(start));
      setListed(unit);
    }
  };

  return (
    <Sheet title={t('periods.jumpTo')} onClose={onClose}>
      <View style={styles.pages}>
        <IconButton
          icon="chevron-left"
          label={t('periods.earlier')}
          disabled={firstYear <= FIRST_YEAR}
          onPress={() => setYear(year - yearsPerPage)}
        />
        {listed === 'month' ? (
          <Button kind="plain" label={String(year)} onPress={() => setListed('year')} />
        ) : (
          <Text style={typography.heading}>{`${firstYear} – ${firstYear + CHOICES - 1}`}</Text>
        )}
        <IconButton
          icon="chevron-right"
          label={t('periods.later')}
          disabled={firstYear + yearsPerPage > LAST_YEAR}
          onPress={() => setYear(year + yearsPerPage)}
        />
      </View>
      <View style={styles.grid}>
        {starts.map((start) => (
          <Button
            key={start}
            isCompact
            kind={isWithin(day, periodRange(listed, start, format.weekStart)) ? 'primary' : 'secondary'}
            label={format.heading(start, listed === 'month' ? 'shortMonth' : 'year')}
            spokenLabel={format.heading(start, listed === 'month' ? 'monthYear' : 'year')}
            onPress={() => choose(start)}
            style={styles.choice}
          />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pages: { ...layouts.row, justifyContent: 'space-between', minHeight: 56, paddingHorizontal: spacing.small },
  grid: { ...layouts.wrappingRow, paddingHorizontal: spacing.gutter },
  choice: { flexBasis: '30%', flexGrow: 1 },
});

export default JumpSheet;

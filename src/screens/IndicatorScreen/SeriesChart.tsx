import { useNavigation } from '@react-navigation/native';
import { type FC, useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '../../components';
import { LineChart } from '../../components/charts';
import { layouts, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { describeValues } from '../../indicators/describeValues';
import type { Series } from '../../indicators/series';
import { showNumber, showValue } from '../../indicators/showValue';
import type { Indicator } from '../../indicators/types';

interface Props extends Series {
  indicator: Indicator;
}

/** The line, under the value that was last touched. */
const SeriesChart: FC<Props> = ({ indicator, values, range }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const [touchedId, setTouchedId] = useState<string>();
  const marked = values.find(({ id }) => id === touchedId) ?? values[values.length - 1];
  const summary = useMemo(() => describeValues(indicator, values, t, format), [indicator, values, t, format]);

  return (
    <>
      <View style={layouts.row}>
        <View accessible role="status" aria-live="polite" style={layouts.fill}>
          <Text style={typography.title}>{showValue(marked.value, indicator.unit, format)}</Text>
          <Text style={typography.detail}>{format.heading(marked.date, 'weekdayDayMonthYear')}</Text>
        </View>
        <Button
          isCompact
          kind="plain"
          label={t('common.edit')}
          spokenLabel={t('indicators.editValue')}
          onPress={() => navigation.navigate('IndicatorValueForm', { id: marked.id })}
        />
      </View>
      <LineChart
        values={values}
        range={range}
        summary={summary}
        showTick={(tick) => showNumber(tick, format)}
        marked={marked}
        onMark={(index) => setTouchedId(values[index].id)}
      />
    </>
  );
};

export default SeriesChart;

import { type FC, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Card, EmptyState, Section } from '../../components';
import { useLocale, useStoredData, useToday } from '../../hooks';
import { MIN_CHART_VALUES, openingSpan } from '../../indicators/series';
import { readLatestValues } from '../../indicators/storage';
import type { Indicator } from '../../indicators/types';
import SpanChart from './SpanChart';
import { styles } from './styles';
import ValueRow from './ValueRow';

interface Props {
  indicator: Indicator;
}

const PAGE = 20;

/** The chart, and beneath it every value, newest first and read as the list scrolls. */
const History: FC<Props> = ({ indicator }) => {
  const { t } = useLocale();
  const today = useToday();
  const [wanted, setWanted] = useState(PAGE);
  const entries = useStoredData(['latestValues', indicator.id, wanted], (sql) =>
    readLatestValues(sql, indicator.id, wanted),
  );

  const header = entries && (
    <View style={styles.header}>
      {entries.length < MIN_CHART_VALUES ? (
        <Card>
          <EmptyState icon="chart-line" title={t('indicators.addAnother')} message={t('indicators.needsTwo')} />
        </Card>
      ) : (
        <SpanChart indicator={indicator} openingSpan={openingSpan(entries.slice(0, PAGE), today)} />
      )}
      {entries.length > 0 && <Section title={t('indicators.values')} />}
    </View>
  );

  return (
    <FlatList
      tabIndex={0}
      data={entries}
      renderItem={({ item }) => <ValueRow indicator={indicator} entry={item} />}
      ListHeaderComponent={header}
      onEndReached={() => entries?.length === wanted && setWanted(wanted * 2)}
      onEndReachedThreshold={1}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
};

export default History;

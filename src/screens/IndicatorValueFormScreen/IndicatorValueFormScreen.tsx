import type { FC } from 'react';
import { NoIndicators, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useIndicatorOverviews, useLocale, useStoredData, useToday } from '../../hooks';
import { indicatorValueTable } from '../../indicators/storage';
import type { StackProps } from '../../navigation/types';
import ValueForm from './ValueForm';

const IndicatorValueFormScreen: FC<StackProps<'IndicatorValueForm'>> = ({ route: { params } }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const overviews = useIndicatorOverviews();
  const stored = useStoredData(['indicatorValue', params], async (sql) =>
    'id' in params ? indicatorValueTable.find(sql, params.id) : null,
  );

  if (!overviews || stored === undefined) {
    return <Screen />;
  }
  if (overviews.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('indicators.addValue')} exit="close" />
        <ScrollContent>
          <NoIndicators />
        </ScrollContent>
      </Screen>
    );
  }
  const { date = today, indicatorId = overviews[0].indicator.id } = { ...params, ...stored };
  const value = stored ? format.editableNumber(stored.value) : '';
  return (
    <ValueForm
      overviews={overviews}
      stored={stored}
      initial={{ indicatorId, date, value }}
      isIndicatorFixed={'date' in params && params.indicatorId !== undefined}
    />
  );
};

export default IndicatorValueFormScreen;

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Row, RowGroup, SwipeToDelete } from '../../components';
import { useAttempt, useDeleteReading, useLocale } from '../../hooks';
import { showValue } from '../../indicators/showValue';
import type { Reading } from '../../indicators/types';

const ValueRow = ({ indicator, entry }: Reading) => {
  const navigation = useNavigation();
  const { format } = useLocale();
  const attempt = useAttempt();
  const deleteReading = useDeleteReading();
  return (
    <SwipeToDelete onDelete={() => attempt(() => deleteReading({ indicator, entry }))}>
      <RowGroup>
        <Row
          label={showValue(entry.value, indicator.unit, format)}
          value={format.day(entry.date, 'dayMonthYear')}
          onPress={() => navigation.navigate('IndicatorValueForm', { id: entry.id })}
        />
      </RowGroup>
    </SwipeToDelete>
  );
};

export default memo(ValueRow);

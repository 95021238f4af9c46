import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useLocale } from '../hooks';
import Button from './Button';
import EmptyState from './EmptyState';

const NoIndicators: FC = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <EmptyState icon="chart-line" title={t('indicators.emptyTitle')} message={t('indicators.emptyMessage')}>
      <Button icon="plus" label={t('indicators.create')} onPress={() => navigation.navigate('IndicatorForm')} />
    </EmptyState>
  );
};

export default NoIndicators;

import type { FC } from 'react';
import { Screen } from '../../components';
import { useIndicator } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import IndicatorForm from './IndicatorForm';

const IndicatorFormScreen: FC<StackProps<'IndicatorForm'>> = ({ route }) => {
  const stored = useIndicator(route.params?.id);
  return stored === undefined ? <Screen /> : <IndicatorForm stored={stored} />;
};

export default IndicatorFormScreen;

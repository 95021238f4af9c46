import type { FC } from 'react';
import { Screen } from '../../components';

const IndicatorFormScreen: FC = () => <Screen />;

export default IndicatorFormScreen;

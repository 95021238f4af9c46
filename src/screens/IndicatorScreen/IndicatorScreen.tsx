import type { FC } from 'react';
import { Screen } from '../../components';

const IndicatorScreen: FC = () => <Screen />;

export default IndicatorScreen;

import type { FC } from 'react';
import { Screen } from '../../components';

const IndicatorValueFormScreen: FC = () => <Screen />;

export default IndicatorValueFormScreen;

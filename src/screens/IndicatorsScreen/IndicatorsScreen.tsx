import type { FC } from 'react';
import { Screen } from '../../components';

const IndicatorsScreen: FC = () => <Screen />;

export default IndicatorsScreen;

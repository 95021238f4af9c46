import type { FC } from 'react';
import { Screen } from '../../components';

const ReportsScreen: FC = () => <Screen />;

export default ReportsScreen;

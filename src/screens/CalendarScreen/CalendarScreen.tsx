import type { FC } from 'react';
import { Screen } from '../../components';

const CalendarScreen: FC = () => <Screen />;

export default CalendarScreen;

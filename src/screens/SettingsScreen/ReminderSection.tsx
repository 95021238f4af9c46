import type { FC } from 'react';

const ReminderSection: FC = () => null;

export default ReminderSection;

import type { FC } from 'react';

const RemindersSection: FC = () => null;

export default RemindersSection;

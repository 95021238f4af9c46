import type { FC } from 'react';

const AnalyticsSection: FC = () => null;

export default AnalyticsSection;

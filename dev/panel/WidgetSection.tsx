import type { FC } from 'react';

const WidgetSection: FC = () => null;

export default WidgetSection;

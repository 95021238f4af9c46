import type { FC } from 'react';

const StepsSection: FC = () => null;

export default StepsSection;

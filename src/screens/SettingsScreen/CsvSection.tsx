import type { FC } from 'react';

const CsvSection: FC = () => null;

export default CsvSection;

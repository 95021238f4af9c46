import type { FC } from 'react';
import { Screen } from '../../components';

const TemplatesScreen: FC = () => <Screen />;

export default TemplatesScreen;

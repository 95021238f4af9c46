import type { FC } from 'react';
import { Screen } from '../../components';

const ImportPreviewScreen: FC = () => <Screen />;

export default ImportPreviewScreen;

import type { FC } from 'react';
import { Screen } from '../../components';

const RestorePreviewScreen: FC = () => <Screen />;

export default RestorePreviewScreen;

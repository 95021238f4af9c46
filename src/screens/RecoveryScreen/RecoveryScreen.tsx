import type { FC } from 'react';
import { Button, Screen } from '../../components';
import { useLocale } from '../../hooks';

interface Props {
  onRetry: () => void;
}

const RecoveryScreen: FC<Props> = ({ onRetry }) => {
  const { t } = useLocale();
  return (
    <Screen>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Screen>
  );
};

export default RecoveryScreen;

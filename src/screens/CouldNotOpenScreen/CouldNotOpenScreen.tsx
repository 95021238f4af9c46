import type { FC } from 'react';
import { Button, EmptyState, Screen, ScrollContent } from '../../components';
import type { Translate } from '../../i18n/translations';
import { styles } from './styles';

interface Props {
  cause: 'newer' | 'unreadable';
  /** Handed in, since there is no core to ask. */
  t: Translate;
  onRetry: () => void;
}

const CouldNotOpenScreen: FC<Props> = ({ cause, t, onRetry }) => (
  <Screen>
    <ScrollContent>
      <EmptyState
        testID="error-message"
        icon="database-alert-outline"
        title={t('couldNotOpen.title')}
        message={t(`couldNotOpen.${cause}`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} style={styles.retry} />
      </EmptyState>
    </ScrollContent>
  </Screen>
);

export default CouldNotOpenScreen;

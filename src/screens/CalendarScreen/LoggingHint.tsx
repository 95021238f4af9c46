import { memo } from 'react';
import { Text, View } from 'react-native';
import type { Logged } from '../../calendar/storage';
import { Button } from '../../components';
import { useImportHistory, useLocale, useRestoreBackup } from '../../hooks';
import { styles } from './styles';

interface Props {
  /** Today's. */
  logged: Logged;
}

/** Says how to log while today is empty, and offers a new install the ways to bring a history in. */
const LoggingHint = ({ logged }: Props) => {
  const { t } = useLocale();
  const restoreBackup = useRestoreBackup();
  const importHistory = useImportHistory();
  if (logged.night || logged.workout) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Text style={styles.hintText}>{t('calendar.howToLog')}</Text>
      {!logged.anythingEver && (
        <View style={styles.hintActions}>
          <Button isCompact kind="plain" label={t('calendar.restore')} onPress={restoreBackup} />
          <Button isCompact kind="plain" label={t('historyImport.title')} onPress={importHistory} />
        </View>
      )}
    </View>
  );
};

export default memo(LoggingHint);

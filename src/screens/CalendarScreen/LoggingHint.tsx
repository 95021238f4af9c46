import { memo } from 'react';
import { Text, View } from 'react-native';
import { readLogged } from '../../calendar/storage';
import { Button } from '../../components';
import { useImportHistory, useLocale, useRestoreBackup, useStoredData, useToday } from '../../hooks';
import { styles } from './styles';

/** Says how to log while today is empty, and offers a new install the ways to bring a history in. */
const LoggingHint = () => {
  const { t } = useLocale();
  const today = useToday();
  const restoreBackup = useRestoreBackup();
  const importHistory = useImportHistory();
  const logged = useStoredData(['logged', today], (sql) => readLogged(sql, today));
  if (!logged || logged.night || logged.workout) {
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

import type { FC } from 'react';
import { Text, View } from 'react-native';
import { countRecords, countStoredRecords, hasRecords } from '../../backup/counts';
import {
  Button,
  Card,
  ErrorMessage,
  Footer,
  IconBadge,
  ProgressBar,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components';
import { colors, typography } from '../../constants/theme';
import { useDescribeMoment, useLocale, useStoredData } from '../../hooks';
import Comparison from './Comparison';
import Consequences from './Consequences';
import { styles } from './styles';
import { useRestoreRun } from './useRestoreRun';

const RestorePreviewScreen: FC = () => {
  const { t } = useLocale();
  const describeMoment = useDescribeMoment();
  const { backup, hasFailed, progress, restore } = useRestoreRun();
  const present = useStoredData(['recordCounts'], countStoredRecords);
  if (!backup || !present) {
    return <Screen />;
  }
  const isReplacing = hasRecords(present);

  return (
    <Screen>
      <ScreenHeader title={t('restore.title')} exit="close" />
      <ScrollContent>
        <Card style={styles.origin}>
          <IconBadge icon={backup.source === 'file' ? 'file-check-outline' : 'history'} color={colors.accentText} />
          <View style={styles.originTexts}>
            <Text style={typography.heading}>
              {backup.source === 'file' ? backup.fileName : t('restore.keptCopy.name')}
            </Text>
            <Text style={typography.detail}>
              {t(`restore.${backup.source}.made`, { when: describeMoment(backup.exportedAt) })}
            </Text>
          </View>
        </Card>
        <Comparison present={present} incoming={countRecords(backup.records)} />
        <Consequences isReplacing={isReplacing} />
      </ScrollContent>
      <Footer>
        {hasFailed && <ErrorMessage message={t('restore.failed')} />}
        {progress === null ? (
          <Button
            testID="dialog-confirm"
            kind={isReplacing ? 'destructive' : 'primary'}
            label={t(isReplacing ? 'restore.replace' : 'restore.confirm')}
            onPress={() => restore(backup)}
          />
        ) : (
          <ProgressBar label={t('restore.running')} share={progress} />
        )}
      </Footer>
    </Screen>
  );
};

export default RestorePreviewScreen;

import type { FC } from 'react';
import { Button, ErrorMessage, Footer, ProgressBar, Screen, ScreenHeader, ScrollContent } from '../../components';
import { countAdded, isWhollyInvalid } from '../../csv/summary';
import { useLocale } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import LatestRecords from './LatestRecords';
import Notices from './Notices';
import OpenQuestions from './OpenQuestions';
import SkippedRows from './SkippedRows';
import Summary from './Summary';
import { useImportRun } from './useImportRun';

const ImportPreviewScreen: FC<StackProps<'ImportPreview'>> = ({ navigation }) => {
  const { t } = useLocale();
  const { offer, progress, hasFailed, answer, confirm } = useImportRun();
  if (!offer) {
    return <Screen />;
  }
  const { plan, fileName } = offer;
  const isUnusable = isWhollyInvalid(plan);

  return (
    <Screen>
      <ScreenHeader title={t('historyImport.title')} exit="close" />
      <ScrollContent>
        <Summary plan={plan} fileName={fileName} />
        <OpenQuestions plan={plan} onAnswer={answer} />
        <Notices plan={plan} />
        <SkippedRows plan={plan} />
        <LatestRecords plan={plan} />
      </ScrollContent>
      <Footer>
        {hasFailed && <ErrorMessage message={t('failures.write')} />}
        {isUnusable && <ErrorMessage message={t('historyImport.noUsableRows')} />}
        {isUnusable && <Button kind="secondary" label={t('common.back')} onPress={navigation.goBack} />}
        {!isUnusable && progress === null && (
          <Button
            testID="dialog-confirm"
            label={t(countAdded(plan) > 0 ? 'historyImport.confirm' : 'common.done')}
            onPress={confirm}
          />
        )}
        {progress !== null && <ProgressBar label={t('historyImport.running')} share={progress} />}
      </Footer>
    </Screen>
  );
};

export default ImportPreviewScreen;

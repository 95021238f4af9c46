import type { FC } from 'react';
import { Button, EmptyState, Footer, Screen, ScrollContent } from '../../components';
import { useExportBackup, useLocale } from '../../hooks';

interface Props {
  onRetry: () => void;
}

const RecoveryScreen: FC<Props> = ({ onRetry }) => {
  const { t } = useLocale();
  const { exportBy, isExporting } = useExportBackup();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon="lifebuoy" title={t('recovery.title')} message={t('recovery.message')}>
          <Button kind="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
      <Footer>
        <Button
          testID="backup-export"
          icon="export-variant"
          label={t('backup.export')}
          disabled={isExporting}
          onPress={() => exportBy('share')}
        />
        <Button kind="plain" label={t('backup.save')} disabled={isExporting} onPress={() => exportBy('save')} />
      </Footer>
    </Screen>
  );
};

export default RecoveryScreen;

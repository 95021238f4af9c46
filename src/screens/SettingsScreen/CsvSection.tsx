import type { FC } from 'react';
import { useStore } from 'zustand';
import { Row, RowGroup, Section } from '../../components';
import { exportCsv } from '../../csv/exportCsv';
import type { Subject } from '../../csv/formats/types';
import { lastImportStore } from '../../csv/lastImport';
import { useAskToDelete, useAttempt, useCore, useImportHistory, useLocale } from '../../hooks';
import { showToast } from '../../overlays';

function useCsvExport(): (subject: Subject) => Promise<void> {
  const core = useCore();
  const { t } = useLocale();
  const attempt = useAttempt();
  return (subject) =>
    attempt(() => exportCsv(core, subject).catch(() => showToast({ tone: 'error', message: t('csvFiles.failed') })));
}

const CsvSection: FC = () => {
  const { t } = useLocale();
  const importHistory = useImportHistory();
  const exportAs = useCsvExport();
  const attempt = useAttempt();
  const askToDelete = useAskToDelete();
  const { last } = useStore(lastImportStore);
  return (
    <Section title={t('csvFiles.title')}>
      <RowGroup>
        <Row
          testID="history-import"
          icon="file-import-outline"
          label={t('historyImport.title')}
          detail={t('historyImport.detail')}
          onPress={importHistory}
        />
        {last && (
          <Row
            icon="undo"
            label={t('historyImport.undo')}
            detail={last.fileName}
            onPress={() =>
              attempt(() => askToDelete(t('historyImport.undo'), t('historyImport.undoDetail'), last.undo))
            }
          />
        )}
        <Row icon="weather-night" label={t('csvFiles.sleepEntries')} onPress={() => exportAs('sleepEntries')} />
        <Row icon="run" label={t('csvFiles.workouts')} onPress={() => exportAs('workouts')} />
        <Row icon="chart-line" label={t('csvFiles.indicatorValues')} onPress={() => exportAs('indicatorValues')} />
      </RowGroup>
    </Section>
  );
};

export default CsvSection;

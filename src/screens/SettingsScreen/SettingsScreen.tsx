import type { FC } from 'react';
import { ChoiceRow, RowGroup, Screen, ScrollContent, TabHeader } from '../../components';
import { useCore, useLocale, useSettings } from '../../hooks';
import { LANGUAGES } from '../../i18n/languages';
import CsvSection from './CsvSection';
import ReminderSection from './ReminderSection';
import StepsSection from './StepsSection';

const SettingsScreen: FC = () => {
  const { t } = useLocale();
  const core = useCore();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <RowGroup>
          <ChoiceRow
            icon="translate"
            label="Language"
            options={LANGUAGES.map((value) => ({ value, label: value }))}
            value={useSettings().language}
            onChange={(language) => core.changeSettings({ language })}
          />
        </RowGroup>
        <ReminderSection />
        <StepsSection />
        <CsvSection />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;

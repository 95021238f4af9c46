import type { FC } from 'react';
import { Row, RowGroup, Screen, ScrollContent, Section, TabHeader } from '../../components';
import { useLocale } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import BackupSection from './BackupSection';
import CsvSection from './CsvSection';
import FormatsSection from './FormatsSection';
import PrivacySection from './PrivacySection';
import ReminderSection from './ReminderSection';
import StepsSection from './StepsSection';

const SettingsScreen: FC<TabProps<'Settings'>> = ({ navigation }) => {
  const { t } = useLocale();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <BackupSection />
        <FormatsSection />
        <ReminderSection />
        <Section title={t('common.workouts')}>
          <RowGroup>
            <Row
              icon="shape-outline"
              label={t('activities.title')}
              onPress={() => navigation.navigate('ActivityTypes')}
            />
          </RowGroup>
        </Section>
        <StepsSection />
        <CsvSection />
        <PrivacySection />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;

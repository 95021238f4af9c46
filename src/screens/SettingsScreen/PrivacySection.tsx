import type { FC } from 'react';
import { version } from '../../../package.json';
import { Row, RowGroup, Section, SwitchRow } from '../../components';
import { useLocale, useSettings } from '../../hooks';
import { useChangeSettings } from './useChangeSettings';

const PrivacySection: FC = () => {
  const { t } = useLocale();
  const { analyticsEnabled } = useSettings();
  const change = useChangeSettings();
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <Row icon="shield-lock-outline" label={t('settings.privacy')} detail={t('settings.privacyStatement')} />
        <SwitchRow
          icon="poll"
          label={t('settings.analytics')}
          detail={t('settings.analyticsDetail')}
          isOn={analyticsEnabled}
          onChange={(isOn) => change({ analyticsEnabled: isOn })}
        />
        <Row icon="information-outline" label={t('settings.version')} value={version} />
      </RowGroup>
    </Section>
  );
};

export default PrivacySection;

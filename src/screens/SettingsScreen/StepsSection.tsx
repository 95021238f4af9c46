import type { FC } from 'react';
import { Row, RowGroup, Section, SwitchRow } from '../../components';
import { useAttempt, useCore, useLocale, useSettings, useTodaySteps } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { showToast } from '../../overlays';
import { askForSteps, reviewStepsAccess } from '../../steps/access';

const StepsSection: FC = () => {
  const core = useCore();
  const { t, format } = useLocale();
  const { stepsEnabled } = useSettings();
  const attempt = useAttempt();
  const reading = useTodaySteps();
  const count = reading?.count ?? null;

  const toggle = (isOn: boolean): Promise<void> =>
    attempt(async () => {
      await core.changeSettings({ stepsEnabled: isOn });
      if (isOn) {
        // Not awaited, so that a question left unanswered cannot lock the switch.
        askForSteps(core);
      }
    });

  const reviewAccess = (): Promise<void> =>
    reviewStepsAccess(core).catch(() => showToast({ tone: 'error', message: t('steps.couldNotOpen') }));

  return (
    <Section title={t('steps.title')}>
      <RowGroup>
        <SwitchRow
          icon="shoe-print"
          label={t('steps.show')}
          detail={t('steps.showDetail')}
          isOn={stepsEnabled}
          onChange={toggle}
        />
        {stepsEnabled && (
          <Row
            testID="steps-count"
            icon="walk"
            label={t('steps.today')}
            value={count === null ? NO_VALUE : format.number(count)}
            detail={reading?.hasHealthStore === false ? t('steps.noHealthStore') : undefined}
          />
        )}
        {stepsEnabled && reading?.hasHealthStore && count === null && (
          <Row icon="heart-outline" label={t('steps.review')} detail={t('steps.reviewDetail')} onPress={reviewAccess} />
        )}
      </RowGroup>
    </Section>
  );
};

export default StepsSection;

import type { FC } from 'react';
import { Button, NoIndicators, Screen, ScrollContent, TabHeader } from '../../components';
import { useIndicatorOverviews, useLocale } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import IndicatorCard from './IndicatorCard';

const IndicatorsScreen: FC<TabProps<'Indicators'>> = ({ navigation }) => {
  const { t } = useLocale();
  const overviews = useIndicatorOverviews();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Indicators')} />
      <ScrollContent>
        {overviews?.length === 0 && <NoIndicators />}
        {overviews?.map((overview) => (
          <IndicatorCard key={overview.indicator.id} {...overview} />
        ))}
        {overviews?.length ? (
          <Button
            kind="secondary"
            icon="plus"
            label={t('indicators.create')}
            onPress={() => navigation.navigate('IndicatorForm')}
          />
        ) : null}
      </ScrollContent>
    </Screen>
  );
};

export default IndicatorsScreen;

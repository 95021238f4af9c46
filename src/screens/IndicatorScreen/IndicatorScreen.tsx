import type { FC } from 'react';
import { Button, Footer, IconButton, Screen, ScreenHeader } from '../../components';
import { useIndicator, useLocale, useToday } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import History from './History';

const IndicatorScreen: FC<StackProps<'Indicator'>> = ({ navigation, route }) => {
  const { id } = route.params;
  const { t } = useLocale();
  const today = useToday();
  const indicator = useIndicator(id);

  if (!indicator) {
    return <Screen />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={indicator.name}
        exit="back"
        action={
          <IconButton
            icon="pencil-outline"
            label={t('indicators.edit')}
            onPress={() => navigation.navigate('IndicatorForm', { id })}
          />
        }
      />
      <History indicator={indicator} />
      <Footer>
        <Button
          icon="plus"
          label={t('indicators.addValue')}
          onPress={() => navigation.navigate('IndicatorValueForm', { date: today, indicatorId: id })}
        />
      </Footer>
    </Screen>
  );
};

export default IndicatorScreen;

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { Text, View } from 'react-native';
import { IconButton, Tappable } from '../../components';
import { Sparkline } from '../../components/charts';
import { colors, typography } from '../../constants/theme';
import { useLocale, useToday } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { describeValues } from '../../indicators/describeValues';
import { MIN_CHART_VALUES } from '../../indicators/series';
import { showValue } from '../../indicators/showValue';
import type { IndicatorOverview } from '../../indicators/types';
import { joinDetails } from '../../utils/text';
import { styles } from './styles';

const IndicatorCard: FC<IndicatorOverview> = ({ indicator, recent }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const { id, name, unit } = indicator;
  const latest = recent.at(-1);
  const hasLine = recent.length >= MIN_CHART_VALUES;
  const value = latest && showValue(latest.value, unit, format);
  const when = latest ? format.shortDay(latest.date, today) : t('indicators.noValues');

  return (
    <View style={styles.card}>
      <Tappable
        aria-label={joinDetails(name, value, when, hasLine && describeValues(indicator, recent, t, format))}
        onPress={() => navigation.navigate('Indicator', { id })}
        style={styles.body}
      >
        <View style={styles.texts}>
          <Text style={styles.name}>{name}</Text>
          <Text style={typography.title}>{value ?? NO_VALUE}</Text>
          <Text style={typography.caption}>{when}</Text>
        </View>
        {hasLine && (
          <View style={styles.line}>
            <Sparkline values={recent} />
          </View>
        )}
      </Tappable>
      <IconButton
        icon="plus-circle-outline"
        size={28}
        color={colors.accentText}
        label={t('indicators.addValueTo', { name })}
        onPress={() => navigation.navigate('IndicatorValueForm', { date: today, indicatorId: id })}
      />
    </View>
  );
};

export default IndicatorCard;

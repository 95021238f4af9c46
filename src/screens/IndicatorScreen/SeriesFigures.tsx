import type { FC } from 'react';
import { Text, View } from 'react-native';
import { typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { summarizeValues } from '../../indicators/series';
import { showNumber } from '../../indicators/showValue';
import type { IndicatorValue } from '../../indicators/types';
import { styles } from './styles';

interface Props {
  values: readonly IndicatorValue[];
}

const SeriesFigures: FC<Props> = ({ values }) => {
  const { t, format } = useLocale();
  const figures = summarizeValues(values);
  return (
    <View style={styles.figures}>
      {(['lowest', 'average', 'highest'] as const).map((name) => (
        <View key={name} accessible style={styles.figure}>
          <Text style={typography.caption}>{t(`indicators.${name}`)}</Text>
          <Text style={typography.heading}>{showNumber(figures[name], format)}</Text>
        </View>
      ))}
    </View>
  );
};

export default SeriesFigures;

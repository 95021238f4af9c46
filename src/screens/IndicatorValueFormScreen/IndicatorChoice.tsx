import { useNavigation } from '@react-navigation/native';
import { type FC, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Chip, Field, IconButton } from '../../components';
import { colors, layouts } from '../../constants/theme';
import { useLocale } from '../../hooks';
import type { Indicator } from '../../indicators/types';

interface Props {
  /** Oldest first. */
  indicators: Indicator[];
  chosenId: string;
  onChoose: (id: string) => void;
}

/** An indicator that is created from here becomes the chosen one. */
const IndicatorChoice: FC<Props> = ({ indicators, chosenId, onChoose }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const newestId = indicators[indicators.length - 1].id;
  const newestSeenId = useRef(newestId);

  useEffect(() => {
    if (newestSeenId.current !== newestId) {
      newestSeenId.current = newestId;
      onChoose(newestId);
    }
  }, [newestId, onChoose]);

  return (
    <Field label={t('indicators.indicator')}>
      <View role="radiogroup" aria-label={t('indicators.indicator')} style={layouts.wrappingRow}>
        {indicators.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === chosenId} onPress={() => onChoose(id)} />
        ))}
        <IconButton
          icon="plus"
          color={colors.accentText}
          label={t('indicators.create')}
          onPress={() => navigation.navigate('IndicatorForm')}
        />
      </View>
    </Field>
  );
};

export default IndicatorChoice;

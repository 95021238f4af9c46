import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { FormScreen, IconButton, TextField, WhenField } from '../../components';
import { colors, typography } from '../../constants/theme';
import { useCore, useDeleteReading, useEditor, useFirst, useLocale, useToday } from '../../hooks';
import { saveIndicatorValue } from '../../indicators/actions';
import { switchSign, type ValueFields, valueFormSchema } from '../../indicators/forms';
import { showValue } from '../../indicators/showValue';
import type { IndicatorOverview, IndicatorValue } from '../../indicators/types';
import { joinDetails } from '../../utils/text';
import IndicatorChoice from './IndicatorChoice';
import { styles } from './styles';

interface Props {
  /** At least one. */
  overviews: IndicatorOverview[];
  stored: IndicatorValue | null;
  initial: ValueFields;
  /** The form was opened for one indicator, and does not offer the others. */
  isIndicatorFixed: boolean;
}

const ValueForm: FC<Props> = ({ overviews, stored, initial, isIndicatorFixed }) => {
  const core = useCore();
  const { t, format } = useLocale();
  const today = useToday();
  const deleteReading = useDeleteReading();
  const opened = useFirst(stored);
  const editor = useEditor({
    schema: valueFormSchema(format.decimalMark),
    initial,
    save: (draft) => saveIndicatorValue(core, draft, opened?.id),
  });
  const { control } = editor.form;
  const chosen = useController({ control, name: 'indicatorId' }).field;
  const typed = useController({ control, name: 'value' }).field;

  const overviewOf = (id: string): IndicatorOverview =>
    overviews.find((overview) => overview.indicator.id === id) ?? overviews[0];
  const { indicator, recent } = overviewOf(chosen.value);
  const latest = recent.at(-1);

  return (
    <FormScreen
      title={isIndicatorFixed ? indicator.name : t(opened ? 'indicators.editValue' : 'indicators.addValue')}
      editor={editor}
      onDelete={opened ? () => deleteReading({ ...overviewOf(opened.indicatorId), entry: opened }) : undefined}
    >
      {!isIndicatorFixed && (
        <IndicatorChoice
          indicators={overviews.map((overview) => overview.indicator)}
          chosenId={chosen.value}
          onChoose={chosen.onChange}
        />
      )}
      <View style={styles.value}>
        <TextField
          control={control}
          name="value"
          label={t('indicators.value')}
          unit={indicator.unit}
          inputMode="decimal"
          autoFocus={!opened}
          action={
            <View style={styles.signKey}>
              <IconButton
                icon="plus-minus-variant"
                color={colors.accentText}
                label={t('indicators.switchSign')}
                onPress={() => typed.onChange(switchSign(typed.value))}
              />
            </View>
          }
        />
        {latest && !opened && (
          <Text style={typography.detail}>
            {joinDetails(
              t('indicators.latest'),
              showValue(latest.value, indicator.unit, format),
              format.shortDay(latest.date, today),
            )}
          </Text>
        )}
      </View>
      <WhenField control={control} name="date" mode="date" label={t('common.date')} />
    </FormScreen>
  );
};

export default ValueForm;

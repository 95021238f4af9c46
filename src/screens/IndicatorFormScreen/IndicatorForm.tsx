import { useNavigation } from '@react-navigation/native';
import { type FC, useRef } from 'react';
import { Text } from 'react-native';
import { FormScreen, TextField } from '../../components';
import { typography } from '../../constants/theme';
import { useAskToDelete, useCore, useEditor, useFirst, useLocale } from '../../hooks';
import { deleteIndicator, saveIndicator } from '../../indicators/actions';
import { indicatorFormSchema } from '../../indicators/forms';
import { countValues } from '../../indicators/storage';
import type { Indicator } from '../../indicators/types';
import type { StackProps } from '../../navigation/types';

interface Props {
  stored: Indicator | null;
}

const IndicatorForm: FC<Props> = ({ stored }) => {
  const navigation = useNavigation<StackProps<'IndicatorForm'>['navigation']>();
  const core = useCore();
  const { t } = useLocale();
  const askToDelete = useAskToDelete();
  const opened = useFirst(stored);
  const isDeleted = useRef(false);
  const editor = useEditor({
    schema: indicatorFormSchema,
    initial: { name: opened?.name ?? '', unit: opened?.unit ?? '' },
    save: (draft) => saveIndicator(core, draft, opened?.id),
    leave: () => (isDeleted.current ? navigation.popToTop() : navigation.goBack()),
  });
  const { control } = editor.form;

  async function askAndDelete({ id, name }: Indicator): Promise<boolean> {
    const count = await core.database.read((sql) => countValues(sql, id));
    const message = count === 0 ? t('indicators.deleteWithoutValues') : t('indicators.deleteWithValues', { count });
    return askToDelete(t('common.deleteNamed', { name }), message, async () => {
      await deleteIndicator(core, id);
      isDeleted.current = true;
    });
  }

  return (
    <FormScreen
      title={t(opened ? 'indicators.edit' : 'indicators.create')}
      editor={editor}
      onDelete={opened ? () => askAndDelete(opened) : undefined}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('indicators.nameExample')}
        autoFocus={!opened}
      />
      <TextField
        control={control}
        name="unit"
        label={t('indicators.unit')}
        placeholder={t('indicators.unitExample')}
        autoCapitalize="none"
      />
      {opened && <Text style={typography.detail}>{t('indicators.unitIsALabel')}</Text>}
    </FormScreen>
  );
};

export default IndicatorForm;

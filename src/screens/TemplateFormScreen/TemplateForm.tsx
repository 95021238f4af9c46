import { type FC, useState } from 'react';
import { Text } from 'react-native';
import { ActivityField, EffortFields, FormScreen, TextField, WhenField } from '../../components';
import { useCore, useDeleteTemplate, useEditor, useFirst, useLocale } from '../../hooks';
import { showToast } from '../../overlays';
import { saveTemplate } from '../../templates/actions';
import { templateForm } from '../../templates/templateForm';
import type { Template, TemplateDraft } from '../../templates/types';
import type { Catalog } from '../../workouts/naming';
import { styles } from './styles';

interface Props {
  stored?: Template;
  draft: TemplateDraft;
  catalog: Catalog;
}

const TemplateForm: FC<Props> = ({ catalog, ...opened }) => {
  const { stored, draft } = useFirst(opened);
  const core = useCore();
  const { t, format } = useLocale();
  const deleteTemplate = useDeleteTemplate();
  const [rules] = useState(() => templateForm(draft, format));
  const editor = useEditor({
    ...rules,
    async save(edited) {
      await saveTemplate(core, edited, stored?.id);
      core.services.analytics.track('template-saved');
      if (!stored) {
        showToast({ message: t('templates.added', { name: edited.name }) });
      }
    },
  });
  const { control } = editor.form;

  return (
    <FormScreen
      title={t(stored ? 'templates.one' : 'templates.create')}
      editor={editor}
      onDelete={stored && (() => deleteTemplate(stored))}
    >
      <TextField control={control} name="name" label={t('common.name')} placeholder={t('templates.nameExample')} />
      <ActivityField control={control} name="activityTypeId" catalog={catalog} />
      <EffortFields control={control} />
      <WhenField control={control} name="defaultTime" mode="time" label={t('templates.defaultTime')} isOptional />
      <Text style={styles.help}>{t('templates.defaultTimeHelp')}</Text>
    </FormScreen>
  );
};

export default TemplateForm;

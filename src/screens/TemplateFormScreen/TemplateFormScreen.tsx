import type { FC } from 'react';
import { readLikeliestTypeId } from '../../activities/usage';
import { Screen } from '../../components';
import { useCatalog, useStoredData, useToday } from '../../hooks';
import type { StackProps } from '../../navigation/types';
import { newTemplateDraft } from '../../templates/templateForm';
import TemplateForm from './TemplateForm';

const TemplateFormScreen: FC<StackProps<'TemplateForm'>> = ({ route: { params } }) => {
  const today = useToday();
  const catalog = useCatalog();
  const typeId = useStoredData(['likeliest type', today], (sql) => readLikeliestTypeId(sql, today));
  if (!catalog || typeId === undefined) {
    return <Screen />;
  }
  const stored = params.id === undefined ? undefined : catalog.templates.get(params.id);
  return <TemplateForm stored={stored} draft={stored ?? params.draft ?? newTemplateDraft(typeId)} catalog={catalog} />;
};

export default TemplateFormScreen;

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Tappable } from '../../../components';
import { useLocale } from '../../../hooks';
import type { Catalog } from '../../../workouts/naming';
import { useApplyTemplate } from '../useApplyTemplate';
import ChipFace from './ChipFace';
import { styles } from './styles';
import TemplateChip from './TemplateChip';

interface Props {
  catalog: Catalog;
}

const TemplateStrip = ({ catalog }: Props) => {
  const { navigate } = useNavigation();
  const { t } = useLocale();
  const applyTemplate = useApplyTemplate();

  if (catalog.templates.size === 0) {
    return (
      <Tappable onPress={() => navigate('TemplateForm', {})} style={[styles.chip, styles.invitation]}>
        <ChipFace icon="cards-outline" title={t('templates.createFirst')} details={t('templates.createFirstWhy')} />
      </Tappable>
    );
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {Array.from(catalog.templates.values(), (template) => (
        <TemplateChip key={template.id} template={template} catalog={catalog} onTap={applyTemplate} />
      ))}
    </ScrollView>
  );
};

export default memo(TemplateStrip);

import { type FC, useMemo } from 'react';
import { Text } from 'react-native';
import { AddButton, Button, EmptyState, Icon, Screen, ScrollContent, TabHeader } from '../../components';
import { colors, typography } from '../../constants/theme';
import { useCatalog, useLocale } from '../../hooks';
import type { TabProps } from '../../navigation/types';
import { styles } from './styles';
import TemplateList from './TemplateList';

const TemplatesScreen: FC<TabProps<'Templates'>> = ({ navigation }) => {
  const { t } = useLocale();
  const catalog = useCatalog();
  const ids = useMemo(() => [...(catalog?.templates.keys() ?? [])], [catalog]);
  const create = (): void => navigation.navigate('TemplateForm', {});

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Templates')} />
      {catalog && ids.length > 0 && (
        <>
          <ScrollContent style={styles.list}>
            <Text style={typography.detail}>
              {t('templates.howToUse')} <Icon name="calendar-sync-outline" size={15} color={colors.accentText} />
            </Text>
            {/* A new order starts a new list, so that the drag's offsets go in the same frame as the old order. */}
            <TemplateList key={ids.join()} ids={ids} catalog={catalog} />
          </ScrollContent>
          <AddButton isFloating label={t('templates.create')} onPress={create} />
        </>
      )}
      {catalog && ids.length === 0 && (
        <ScrollContent>
          <EmptyState icon="cards-outline" title={t('templates.emptyTitle')} message={t('templates.empty')}>
            <Button icon="plus" label={t('templates.create')} onPress={create} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
};

export default TemplatesScreen;

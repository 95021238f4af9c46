import { type FC, type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, Text, View } from 'react-native';
import { searchActivityTypes } from '../activities/search';
import type { ActivityType } from '../activities/types';
import { colors, spacing, typography } from '../constants/theme';
import { useCatalog, useLocale } from '../hooks';
import Button from './Button';
import EmptyState from './EmptyState';
import Footer from './layout/Footer';
import SearchField from './SearchField';

export interface ActivityGroup {
  title: string;
  data: ActivityType[];
}

interface Props {
  /** Sorts the types that match the search, which carry their shown names, into titled groups. */
  group: (types: ActivityType[]) => ActivityGroup[];
  renderType: (type: ActivityType) => ReactElement;
  /** Gets the search text, as a name to start from. */
  onCreate: (name: string) => void;
}

/** The activity types with a search field above and a way to add one below. */
const ActivityList: FC<Props> = ({ group, renderType, onCreate }) => {
  const { t, format } = useLocale();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchActivityTypes(catalog?.activityTypes.values() ?? [], query, t, format.language),
    [catalog, query, t, format],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('activities.search')} query={query} onChange={setQuery} />
      </View>
      <SectionList
        sections={group(matches).filter(({ data }) => data.length > 0)}
        renderItem={({ item }) => renderType(item)}
        renderSectionHeader={({ section }) => (
          <Text role="heading" style={styles.groupTitle}>
            {section.title}
          </Text>
        )}
        ListEmptyComponent={
          catalog && (
            <EmptyState icon="magnify" title={t('activities.noMatchTitle')} message={t('activities.noMatch')} />
          )
        }
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <Footer>
        <Button kind="secondary" icon="plus" label={t('activities.create')} onPress={() => onCreate(query.trim())} />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  list: { flexGrow: 1, paddingHorizontal: spacing.small },
  groupTitle: {
    ...typography.label,
    paddingHorizontal: 14,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.tight,
    color: colors.secondaryText,
  },
});

export default ActivityList;

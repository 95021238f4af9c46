import type { FC } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layouts, spacing, surfaces, typography } from '../constants/theme';
import { useLocale } from '../hooks';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

const SearchField: FC<Props> = ({ label, query, onChange }) => {
  const { t } = useLocale();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faintText}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        keyboardAppearance="dark"
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color={colors.secondaryText}
          label={t('common.clearField', { field: label })}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { ...surfaces.field, ...layouts.row, gap: spacing.small, paddingLeft: spacing.medium },
  input: { ...typography.body, flex: 1, minWidth: 0, alignSelf: 'stretch' },
});

export default SearchField;

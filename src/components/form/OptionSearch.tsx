import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';
import { foldText } from '@/utils/foldText';

import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import type { Option } from '../options';
import { SearchField } from '../SearchField';

interface OptionSearchProps {
  options: readonly Option[];
  value: string;
  onSelect(value: string): void;
}

function InsetDivider(): ReactElement {
  return <Divider isInset />;
}

/** A search field over a list of options. The option that was selected on mount comes first. */
export function OptionSearch({ options, value, onSelect }: OptionSearchProps): ReactElement {
  const [search, setSearch] = useState('');
  const [initialValue] = useState(value);
  const foldedSearch = foldText(search.trim());
  const matches = [
    ...options.filter((option) => option.value === initialValue),
    ...options.filter((option) => option.value !== initialValue),
  ].filter((option) => foldText(option.label).includes(foldedSearch));

  return (
    <>
      <View style={styles.search}>
        <SearchField value={search} onChangeText={setSearch} />
      </View>
      <FlashList
        // A new search starts at the top of its matches.
        key={foldedSearch}
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            isSelected={item.value === value}
            onPress={() => onSelect(item.value)}
          />
        )}
        ItemSeparatorComponent={InsetDivider}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('components.noMatchTitle')}
            message={t('components.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.xs },
});

import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { ArticleListModel } from '@/hooks/list/useArticleList';
import { useSaveSearch } from '@/hooks/list/useSaveSearch';
import { SPACE } from '@/theme';
import { Button } from '../primitives/Button';
import { SearchField } from '../primitives/SearchField';

const MAX_QUERY_LENGTH = 200;

interface ListSearchBarProps {
  model: ArticleListModel;
  title: string;
  autoFocus: boolean;
  onClose(): void;
  ref: Ref<TextInput>;
}

export function ListSearchBar({
  model: { view, setQuery },
  title,
  autoFocus,
  onClose,
  ref,
}: ListSearchBarProps): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  const saveSearch = useSaveSearch();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          ref={ref}
          label={t('search.field', { title })}
          autoFocus={autoFocus}
          maxLength={MAX_QUERY_LENGTH}
          value={view.query}
          onChangeText={setQuery}
          onSubmitEditing={() => {
            if (view.query.trim() !== '') saveSearch(view);
          }}
          testID="search-field"
        />
      </View>
      <Button
        variant="plain"
        size="small"
        title={t('common:cancel')}
        label={t('search.cancel')}
        onPress={() => {
          if (view.query !== '') setQuery('');
          onClose();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: SPACE.gutter, paddingRight: SPACE.xs, paddingBottom: SPACE.md },
  field: { flex: 1 },
});

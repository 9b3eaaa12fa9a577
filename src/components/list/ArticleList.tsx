import { useNavigation } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { ListViewport } from '@/hooks/list/listViewport';
import { useArticleActions } from '@/hooks/list/useArticleActions';
import { useArticleList } from '@/hooks/list/useArticleList';
import { useListCommands } from '@/hooks/list/useListCommands';
import { useListContinuity } from '@/hooks/list/useListContinuity';
import { useListStatus } from '@/hooks/list/useListStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCommands } from '@/hooks/useCommands';
import { useManualSync } from '@/hooks/useManualSync';
import { useSourceDetails } from '@/hooks/useSourceDetails';
import type { ListTarget } from '@/services/listRoutes';
import { MarkReadSheet } from '../marking/MarkReadSheet';
import { ArticleRows } from './ArticleRows';
import { ArticleSheets } from './ArticleSheets';
import { ListButtons } from './ListButtons';
import { ListEmptyState } from './ListEmptyState';
import { ListHeader } from './ListHeader';
import { FeedFailureNotice, IndexingNotice } from './ListNotices';
import { ListOptionsSheet } from './ListOptionsSheet';
import { ListSearchBar } from './ListSearchBar';
import { ListToolbar } from './ListToolbar';
import { NewArticlesButton } from './NewArticlesButton';

interface ArticleListProps extends ListTarget {
  /** A `screen` draws its own title bar, and has its toolbar at the bottom. */
  variant?: 'tab' | 'screen';
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Replaces the empty state of the Unread filter without a search. */
  emptyState?: ReactNode;
}

/** A source's articles, with their toolbar, sheets and keys. Render it inside a `Screen`. */
export function ArticleList({ variant = 'tab', header, emptyState, ...target }: ArticleListProps): ReactNode {
  const { t } = useTranslation('list');
  const isInTab = variant === 'tab';
  const model = useArticleList(target);
  const { list, view, reopenList } = model;
  const scope = useStore(list, (state) => state.scope);
  const isPartialSearch = useStore(list, (state) => state.isPartialSearch);
  const details = useSourceDetails(target.source);
  const [viewport] = useState(() => new ListViewport(list));
  const status = useListStatus(model, viewport.isAtTop);
  const navigation = useNavigation();
  const sync = useManualSync({
    accountId: details.accountId,
    onFinished() {
      // A user who has scrolled on or opened an article meanwhile gets the "new" button instead.
      if (viewport.isAtTop() && navigation.isFocused()) reopenList();
    },
  });
  const actions = useArticleActions(list, details.isReadLater);
  const [openSheet, setOpenSheet] = useState<'markRead' | 'options' | null>(null);
  const [searchBar, setSearchBar] = useState<'hidden' | 'shown' | 'focused'>(() => {
    if (view.query !== '') return 'shown';
    return target.isSearching ? 'focused' : 'hidden';
  });
  const searchFieldRef = useRef<TextInput>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const openMarkSheet = (): void => setOpenSheet('markRead');
  const startSearch = (): void => {
    setSearchBar('focused');
    searchFieldRef.current?.focus();
  };

  useListContinuity(model, viewport, isInTab);
  useListCommands({ model, viewport, isInTab, runAction: actions.runAction });
  useCommands({ openMarkSheet, search: startSearch, refresh: sync.startSync });
  useAnnouncement(scope?.query && status ? t('count.results', { count: status.articleCount }) : undefined);

  const buttons = (
    <ListButtons isInToolbar={isInTab} onSearch={startSearch} onOptions={() => setOpenSheet('options')} />
  );
  const toolbar = (
    <ListToolbar
      model={model}
      position={isInTab ? 'top' : 'bottom'}
      isReadLater={details.isReadLater}
      onMarkRead={openMarkSheet}
    >
      {isInTab && buttons}
    </ListToolbar>
  );

  return (
    <>
      {isInTab ? (
        toolbar
      ) : (
        <ListHeader
          title={details.title}
          view={scope ?? view}
          articleCount={status?.articleCount}
          isRefreshing={sync.isSyncing}
        >
          {buttons}
        </ListHeader>
      )}
      {searchBar !== 'hidden' && (
        <ListSearchBar
          ref={searchFieldRef}
          model={model}
          title={details.title}
          autoFocus={searchBar === 'focused'}
          onClose={() => setSearchBar('hidden')}
        />
      )}
      {details.feed && <FeedFailureNotice feed={details.feed} onRetry={sync.startSync} />}
      {isPartialSearch && status && status.unindexedCount > 0 && (
        <IndexingNotice articleCount={status.unindexedCount} />
      )}
      <View style={styles.rows}>
        {status && status.newCount > 0 && <NewArticlesButton count={status.newCount} onPress={reopenList} />}
        {scope && (
          <ArticleRows
            {...sync}
            list={list}
            viewport={viewport}
            details={details}
            header={header}
            onAction={actions.runAction}
            emptyState={
              <ListEmptyState
                scope={scope}
                details={details}
                unreadState={emptyState}
                onShowAll={() => model.setPreferences({ filter: 'all' })}
                onRefresh={sync.startSync}
              />
            }
          />
        )}
      </View>
      {!isInTab && toolbar}
      {scope && (
        <MarkReadSheet
          source={target.source}
          scope={scope}
          list={list}
          visible={openSheet === 'markRead'}
          onClose={closeSheet}
        />
      )}
      <ListOptionsSheet
        model={model}
        visible={openSheet === 'options'}
        onClose={closeSheet}
        onRefresh={sync.startSync}
      />
      <ArticleSheets {...actions} isReadLater={details.isReadLater} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
});

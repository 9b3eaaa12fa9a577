import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Scope } from '@/domain/scope';
import { useAccounts } from '@/hooks/useAccounts';
import type { SourceDetails } from '@/hooks/useSourceDetails';
import { useIsPulling } from '@/hooks/useSyncProgress';
import { getWordingContext } from '@/locales/articleText';
import { SPACE } from '@/theme';
import { EmptyState } from '../primitives/EmptyState';
import { RowsSkeleton } from '../skeletons/RowsSkeleton';

interface ListEmptyStateProps {
  scope: Scope;
  details: SourceDetails;
  /** Replaces the state for the Unread filter without a search. */
  unreadState?: ReactNode;
  onShowAll(): void;
  onRefresh(): void;
}

function useIsFirstSync({ accountId, feed }: SourceDetails): boolean {
  const accounts = useAccounts()?.filter(({ id }) => accountId === undefined || id === accountId) ?? [];
  const isUnfetched = feed?.postsPer30Days === null || accounts.some(({ lastSyncAt }) => lastSyncAt === null);
  return useIsPulling() && isUnfetched;
}

export function ListEmptyState({
  scope,
  details,
  unreadState,
  onShowAll,
  onRefresh,
}: ListEmptyStateProps): ReactNode {
  const { t } = useTranslation('list');
  const isFirstSync = useIsFirstSync(details);
  const wording = getWordingContext(details.isReadLater);

  if (scope.query !== '') {
    return (
      <EmptyState
        icon="search"
        title={t('empty.search.title')}
        message={t('empty.search.message', { query: scope.query })}
        action={scope.filter === 'all' ? undefined : { label: t('empty.searchAll'), onPress: onShowAll }}
      />
    );
  }
  if (scope.filter === 'unread' && unreadState) return unreadState;
  if (isFirstSync) {
    return (
      <View style={styles.skeleton}>
        <RowsSkeleton label={t('empty.syncing')} />
      </View>
    );
  }
  const { icon, action } = (
    {
      unread: { icon: 'checkmark-done', action: { label: t('empty.showAll'), onPress: onShowAll } },
      all: { icon: 'newspaper-outline', action: { label: t('refresh'), onPress: () => onRefresh() } },
      starred: { icon: 'star-outline', action: undefined },
    } as const
  )[scope.filter];
  return (
    <EmptyState
      icon={icon}
      title={t(`empty.${scope.filter}.title`, wording)}
      message={t(`empty.${scope.filter}.message`, wording)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACE.gutter },
});

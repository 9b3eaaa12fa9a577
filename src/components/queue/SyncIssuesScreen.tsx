import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Header } from '@/components/primitives/Header';
import { RowGroup } from '@/components/primitives/RowGroup';
import { ActionRow, LinkRow } from '@/components/primitives/Rows';
import { ScrollScreen } from '@/components/primitives/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { isFailed } from '@/domain/queueRules';
import { findSyncIssues, summarizeQueue } from '@/domain/queueSummary';
import { useCommands } from '@/hooks/useCommands';
import { useQueueEntries } from '@/hooks/useQueue';
import { useCopyDiagnostics, useRetryChanges } from '@/hooks/useQueueActions';
import { SPACE } from '@/theme';
import { IssueCard } from './IssueCard';
import { ResetConfirmSheet, type ResetRequest } from './ResetConfirmSheet';

/** Keeps the reset link within reach below a long list. */
const PAGE_SIZE = 20;

export function SyncIssuesScreen(): ReactNode {
  const { t } = useTranslation(['queue', 'common']);
  const entries = useQueueEntries();
  const retry = useRetryChanges();
  const copyDiagnostics = useCopyDiagnostics();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [discardRequest, setDiscardRequest] = useState<ResetRequest | null>(null);
  const issues = useMemo(() => findSyncIssues(entries ?? [], visibleCount), [entries, visibleCount]);
  const failedEntries = entries?.filter(isFailed) ?? [];
  const { itemCount: pendingCount } = summarizeQueue(entries ?? []);
  const retryAll = (): void => retry.mutate(failedEntries);
  useCommands({ refresh: issues.length > 0 ? retryAll : undefined });

  return (
    <ScrollScreen
      testID="sync-issues-screen"
      header={
        <Header title={t('issues.title')}>
          {issues.length > 1 && (
            <Button
              label={t('issues.retryAll')}
              variant="secondary"
              size="small"
              loading={retry.isPending}
              onPress={retryAll}
            />
          )}
        </Header>
      }
    >
      {!entries && <RowsSkeleton rowCount={2} />}
      {entries && issues.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('issues.emptyTitle')}
          message={
            pendingCount > 0 ? t('issues.emptyWaiting', { count: pendingCount }) : t('issues.emptyMessage')
          }
        />
      )}
      {issues.length > 0 && (
        <View style={styles.cards}>
          {issues.map((issue) => (
            <IssueCard key={issue.entry.id} issue={issue} onDiscard={setDiscardRequest} />
          ))}
          {failedEntries.length > visibleCount && (
            <Button
              label={t('common:showMore', {
                count: Math.min(failedEntries.length - visibleCount, PAGE_SIZE),
              })}
              variant="plain"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
      <RowGroup>
        <LinkRow
          icon="refresh-circle"
          label={t('reset.title')}
          hint={t('reset.linkHint')}
          onPress={() => router.navigate('/debug/reset-pending')}
        />
        <ActionRow
          icon="copy"
          label={t('issues.copyDiagnostics')}
          hint={t('issues.diagnosticsHint')}
          onPress={copyDiagnostics}
        />
      </RowGroup>
      <ResetConfirmSheet request={discardRequest} onClose={() => setDiscardRequest(null)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
});

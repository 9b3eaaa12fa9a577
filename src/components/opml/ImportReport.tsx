import { getUrlKey } from '@riffle/feeds/urls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountStatus } from '@/components/accounts/AccountStatus';
import { Card } from '@/components/primitives/Card';
import { Text } from '@/components/primitives/Text';
import type { ImportProgress } from '@/db/opmlImport';
import type { Account } from '@/domain/accounts';
import { getImportOutcome, type ImportResult, type ListedFeed } from '@/domain/importReport';
import type { QueueEntry } from '@/domain/queueSummary';
import type { Feed } from '@/domain/tree';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSyncProgress } from '@/hooks/useSyncProgress';
import { i18n } from '@/locales';
import { describeFailure } from '@/locales/describeError';
import { formatNumber } from '@/locales/format';
import { SPACE, type ColorName } from '@/theme';
import { ProgressLine } from './ProgressLine';
import { ReportList } from './ReportList';

interface ImportReportProps {
  result: ImportResult;
  account: Account;
  accountName: string;
  feeds: readonly Feed[];
  queue: readonly QueueEntry[];
}

function toRow({ title, url }: ListedFeed, cause?: string): { label: string; hint: string } {
  return {
    label: title || i18n.t('opml:report.untitled'),
    hint: [getUrlKey(url), cause].filter(Boolean).join('\n'),
  };
}

function Total({
  kind,
  count,
  color,
}: {
  kind: 'added' | 'existing' | 'failed';
  count: number;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation('opml');
  return (
    <View accessible style={styles.total}>
      <Text variant="screenTitle" color={count > 0 ? color : 'muted'} testID={`import-${kind}-count`}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="muted">
        {t(`report.${kind}`)}
      </Text>
    </View>
  );
}

/** A Local refresh updates the tree only at its end, so its own count replaces `progress` until then. */
function FirstSyncProgress({ account, progress }: { account: Account; progress: ImportProgress }): ReactNode {
  const { t } = useTranslation('opml');
  const sync = useSyncProgress(account.id);
  const counts =
    sync?.phase === 'fetching'
      ? { doneCount: sync.fetchedCount, totalCount: sync.feedCount }
      : { ...progress };
  return (
    <ProgressLine
      label={t(account.service === 'local' ? 'report.fetching' : 'report.sending', counts)}
      progress={counts}
    />
  );
}

export function ImportReport({ result, account, accountName, feeds, queue }: ImportReportProps): ReactNode {
  const { t } = useTranslation('opml');
  const isLocal = account.service === 'local';
  const { addedCount, pendingCount, failedFeeds } = getImportOutcome(result, { isLocal, feeds, queue });
  const failedRows = [
    ...result.invalidFeeds.map((feed) => toRow(feed, t('report.invalidUrl'))),
    ...failedFeeds.map((feed) => toRow(feed, describeFailure(feed.failure))),
  ];
  const totals = { addedCount, existingCount: result.existingFeeds.length, failedCount: failedRows.length };
  const progress = { doneCount: result.newFeeds.length - pendingCount, totalCount: result.newFeeds.length };
  const failureAdvice = t(isLocal ? 'report.localFailures' : 'report.syncedFailures');
  useAnnouncement(pendingCount === 0 ? t('report.finished', totals) : undefined);

  return (
    <>
      <Card style={styles.card} testID="import-report">
        <Text role="heading" variant="section">
          {t('report.heading', { account: accountName })}
        </Text>
        <View style={styles.totals}>
          <Total kind="added" count={totals.addedCount} color="success" />
          <Total kind="existing" count={totals.existingCount} />
          <Total kind="failed" count={totals.failedCount} color="danger" />
        </View>
        {pendingCount > 0 && (
          <>
            <FirstSyncProgress account={account} progress={progress} />
            <Text variant="caption" color="muted">
              {t('report.background')}
            </Text>
            {account.lastFailure && <AccountStatus account={account} />}
          </>
        )}
      </Card>
      <ReportList
        title={t('report.failed')}
        rows={failedRows}
        footer={failedFeeds.length > 0 ? failureAdvice : undefined}
      />
      <ReportList
        title={t('report.renamed')}
        footer={t('report.renamedReason')}
        rows={result.renamedFolders.map(({ name, path }) => ({
          label: name,
          hint: t('report.renamedFrom', { path: path.join(' / ') }),
        }))}
      />
      <ReportList title={t('report.existing')} rows={result.existingFeeds.map((feed) => toRow(feed))} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  total: { flexGrow: 1 },
});

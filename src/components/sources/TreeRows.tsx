import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountStatus } from '@/components/accounts/AccountStatus';
import { MustReadMark } from '@/components/mustRead/MustReadMark';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { isReadLaterService } from '@/domain/accounts';
import { getFolderMembership } from '@/domain/mustReadMembership';
import {
  getRowName,
  isRowLocalOnly,
  type AccountRow,
  type FeedRow,
  type FolderRow,
  type TreeRow,
} from '@/domain/sourceRows';
import { useAccounts } from '@/hooks/useAccounts';
import { useAccountStatus } from '@/hooks/useAccountStatus';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { i18n } from '@/locales';
import { getAccountName } from '@/locales/accountName';
import { describeFeedFailure } from '@/locales/describeCaveats';
import { SPACE } from '@/theme';
import { FeedMonogram } from './FeedMonogram';
import { TreeRowFrame } from './TreeRowFrame';

/** A collapsed row reports the failing feeds that it hides. */
function describeRowFailure(row: TreeRow, now: number): string | undefined {
  if (row.kind === 'feed') return describeFeedFailure(row.feed, now);
  if (!row.isCollapsed || row.failingCount === 0) return undefined;
  return i18n.t('mustRead:caveat.failingFeeds', { count: row.failingCount });
}

function FailureCaption({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <Text variant="caption" color="warning">
      {text}
    </Text>
  ) : null;
}

export function AccountTreeRow({ row }: { row: AccountRow }): ReactNode {
  const { account } = row.branch;
  const name = getAccountName(account, useAccounts() ?? []);
  const status = useAccountStatus(account);
  const failure = describeRowFailure(row, useCurrentMinute());
  return (
    <TreeRowFrame
      row={row}
      name={name}
      spokenDetails={[status.text, failure]}
      leading={isReadLaterService(account.service) && <Icon name="bookmark" size={18} color="accentText" />}
    >
      <Text variant="cardTitle" weight="bold" numberOfLines={2} style={styles.accountName}>
        {name}
      </Text>
      <AccountStatus account={account} />
      <FailureCaption text={failure} />
    </TreeRowFrame>
  );
}

export function FeedOrFolderRow({ row }: { row: FeedRow | FolderRow }): ReactNode {
  const { t } = useTranslation(['sources', 'mustRead']);
  const name = getRowName(row);
  const isFeed = row.kind === 'feed';
  const { isMustRead } = isFeed ? row.feed : getFolderMembership(row.branch);
  const isLocalOnly = isRowLocalOnly(row);
  const hasUnread = row.unreadCount > 0;
  const failure = describeRowFailure(row, useCurrentMinute());
  return (
    <TreeRowFrame
      row={row}
      name={name}
      spokenDetails={[
        !isFeed && t('folder'),
        isMustRead && t('mustRead:title'),
        isLocalOnly && t('localOnly'),
        isFeed && failure && t('failing.label'),
        failure,
      ]}
      leading={isFeed && <FeedMonogram feed={row.feed} hasUnread={hasUnread} />}
    >
      <View style={styles.titleLine}>
        <Text
          variant="rowTitle"
          weight={isFeed ? 'regular' : 'semibold'}
          color={hasUnread ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.title}
        >
          {name}
        </Text>
        {isMustRead && <MustReadMark />}
      </View>
      {isLocalOnly && (
        <Text variant="caption" color="muted">
          {t('localOnly')}
        </Text>
      )}
      <FailureCaption text={failure} />
    </TreeRowFrame>
  );
}

const styles = StyleSheet.create({
  accountName: { marginTop: SPACE.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
});

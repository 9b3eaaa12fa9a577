import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/primitives/MenuSheet';
import { Notice } from '@/components/primitives/Notice';
import type { SheetProps } from '@/components/primitives/Sheet';
import { getRowAccountId, getRowSource, isRowLocalOnly, type TreeRow } from '@/domain/sourceRows';
import { getHost } from '@/domain/urls';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useSourceTitle } from '@/hooks/useSourceDetails';
import { describeFeedFailure } from '@/locales/describeCaveats';
import { useRowActions } from './rowActionsContext';

export function RowMenu({
  row,
  ...props
}: { row: TreeRow } & Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useTranslation(['sources', 'mustRead', 'common']);
  const { engine } = useRuntime();
  const { listActions } = useRowActions();
  const title = useSourceTitle(getRowSource(row));
  const now = useCurrentMinute();
  const failure = row.kind === 'feed' ? describeFeedFailure(row.feed, now) : undefined;

  function retryFetch(): void {
    props.onClose();
    void engine.syncAccount(getRowAccountId(row), 'manual');
  }

  return (
    <MenuSheet
      {...props}
      testID="source-menu"
      title={title}
      subtitle={
        row.kind === 'feed'
          ? getHost(row.feed.siteUrl ?? row.feed.feedUrl)
          : t('mustRead:feedCount', { count: row.branch.subtreeFeeds.length })
      }
      actions={listActions(row)}
    >
      {failure ? (
        <Notice tone="warning" message={failure} action={{ label: t('common:retry'), onPress: retryFetch }} />
      ) : null}
      {isRowLocalOnly(row) && (
        <Notice tone="neutral" icon="phone-portrait-outline" message={t('localOnlyHint')} />
      )}
    </MenuSheet>
  );
}

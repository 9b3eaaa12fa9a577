import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/primitives/EmptyState';
import { RowGroup } from '@/components/primitives/RowGroup';
import { LinkRow } from '@/components/primitives/Rows';
import { listProblems, type MustReadStatus } from '@/domain/mustReadStatus';
import { useAccounts } from '@/hooks/useAccounts';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { useMustReadCount } from '@/hooks/useMustRead';
import { describeCaveats, describeLastCheck } from '@/locales/describeCaveats';
import { useCaveatFixes } from './useCaveatFixes';

/** Says "All caught up" only if that is known to be true; otherwise what is unknown, and how to resolve it. */
export function MustReadEmptyState({ status }: { status: MustReadStatus }): ReactNode {
  const { t } = useTranslation('mustRead');
  const now = useCurrentMinute();
  const accounts = useAccounts() ?? [];
  const fixes = useCaveatFixes(status.caveats);
  // The list is about to reopen with the articles that have arrived.
  if (useMustReadCount() !== 0) return null;

  if (status.caveats.length === 0) {
    return (
      <EmptyState
        testID="must-read-empty"
        icon="checkmark-done"
        tone="success"
        title={t('status.caughtUp')}
        message={describeLastCheck(status, now)}
      />
    );
  }
  const hasProblems = listProblems(status).length > 0;
  return (
    <EmptyState
      testID="must-read-empty"
      icon={hasProblems ? 'help' : 'sync'}
      tone={hasProblems ? 'warning' : 'accent'}
      title={t('status.uncertain', { caveats: describeCaveats(status.caveats, accounts, now) })}
    >
      <View style={styles.fixes}>
        <RowGroup>
          {fixes.map((fix, index) => (
            <LinkRow key={index} {...fix} />
          ))}
        </RowGroup>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fixes: { alignSelf: 'stretch' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/primitives/Card';
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { summarizeQueue, type QueueEntry } from '@/domain/queueSummary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDiscardChanges } from '@/hooks/useReset';
import { describeOutcomes } from '@/locales/describeChanges';
import { SPACE } from '@/theme';

export interface ResetRequest {
  title: string;
  subtitle?: string;
  /** Defaults to "Reset N changes". */
  confirmLabel?: string;
  /** A snapshot: changes that are queued while the sheet is open are neither shown nor discarded. */
  entries: readonly QueueEntry[];
}

interface ResetConfirmSheetProps {
  /** `null` hides the sheet. */
  request: ResetRequest | null;
  onClose(): void;
}

export function ResetConfirmSheet({ request, onClose }: ResetConfirmSheetProps): ReactNode {
  const { t } = useTranslation('queue');
  const discardChanges = useDiscardChanges();
  const summary = summarizeQueue(request?.entries ?? []);
  const outcomes = describeOutcomes(summary);
  // Focus starts on Cancel, so a screen reader would otherwise skip the outcome.
  useAnnouncement(request ? outcomes.join('; ') : undefined);

  return (
    <ConfirmSheet
      isDestructive
      visible={request !== null}
      title={request?.title ?? ''}
      subtitle={request?.subtitle}
      confirmLabel={request?.confirmLabel ?? t('reset.confirm', { count: summary.itemCount })}
      onConfirm={() => discardChanges(summary.changeIds)}
      onClose={onClose}
      testID="reset-confirm-sheet"
    >
      <Card accessible style={styles.outcomes}>
        {outcomes.map((outcome) => (
          <View key={outcome} style={styles.outcome}>
            <Icon name="arrow-undo" size={18} color="danger" />
            <Text variant="rowTitle" style={styles.text} testID="reset-outcome">
              {outcome}
            </Text>
          </View>
        ))}
      </Card>
      <Text color="muted">{t('reset.afterwards')}</Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: SPACE.md },
  outcome: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
});

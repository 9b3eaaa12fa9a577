import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BulkMark } from '@/db/bulkMarks';
import { useUndoBulkMark } from '@/hooks/useBulkMark';
import { useCommands } from '@/hooks/useCommands';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { useMarkHistory } from '@/hooks/useMarkOptions';
import { formatAge } from '@/locales/format';
import { SPACE } from '@/theme';
import { Badge } from '../primitives/Badge';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';

function HistoryRow({ mark, onUndo }: { mark: BulkMark; onUndo(): void }): ReactNode {
  const { t } = useTranslation(['marking', 'common']);
  const now = useCurrentMinute();
  const { selection } = mark;
  const entry = t('history.entry', { count: mark.articleCount, title: mark.scopeTitle });
  const range = t(`selection.${selection.kind === 'olderThan' ? selection.age : selection.kind}`);
  const detail = `${range} · ${formatAge(mark.createdAt, 'long', now)}`;
  return (
    <View testID="history-row" style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="rowTitle" color={mark.isUndone ? 'muted' : 'text'} numberOfLines={2}>
          {entry}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      {mark.isUndone ? (
        <Badge tone="neutral" value={t('history.undone')} />
      ) : (
        <Button
          variant="secondary"
          size="small"
          title={t('common:undo')}
          label={t('history.undo', { entry })}
          hint={detail}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('marking');
  const marks = useMarkHistory();
  const undoMark = useUndoBulkMark();
  useCommands({ undo: () => undoMark() });

  return (
    <ScrollScreen testID="history-screen" header={<Header title={t('history.title')} />}>
      {marks?.length === 0 && (
        <EmptyState
          icon="arrow-undo-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      )}
      {marks && marks.length > 0 && (
        <RowGroup footer={t('history.footer')}>
          {marks.map((mark) => (
            <HistoryRow
              key={mark.revision}
              mark={mark}
              onUndo={() => undoMark({ revision: mark.revision })}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 68,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  texts: { flex: 1, gap: SPACE.xxs },
});

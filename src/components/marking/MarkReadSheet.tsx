import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MARK_AGES } from '@/domain/scope';
import { useBulkMark } from '@/hooks/useBulkMark';
import { useMarkOptions, type MarkTarget } from '@/hooks/useMarkOptions';
import { formatScopeTitle, useSourceDetails, type SourceDetails } from '@/hooks/useSourceDetails';
import { formatNumber } from '@/locales/format';
import type { ArticleListStore } from '@/stores/articleListStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { RowGroup } from '../primitives/RowGroup';
import { ActionRow, SwitchRow } from '../primitives/Rows';
import { Sheet, useCloseThenRun } from '../primitives/Sheet';

/** In the order of `listMarkOptions`. */
const OPTION_IDS = ['all', ...MARK_AGES] as const;

interface MarkChoicesProps {
  target: MarkTarget;
  details: SourceDetails;
  list: ArticleListStore | undefined;
  onClose(): void;
}

function MarkChoices({ target, details, list, onClose }: MarkChoicesProps): ReactNode {
  const { t } = useTranslation('marking');
  const choices = useMarkOptions(target);
  const markRead = useBulkMark(list);
  const closeThenRun = useCloseThenRun(onClose);
  const isSwitchOn = useSettingsStore((state) => state.keepMustReadUnread);
  const protectedCount = details.protectsMustRead ? (choices?.options[0]?.mustReadCount ?? 0) : 0;
  const keepsMustRead = isSwitchOn && protectedCount > 0;

  return (
    <>
      {protectedCount > 0 && (
        <RowGroup>
          <SwitchRow
            icon="flash"
            label={t('keepMustRead', { count: protectedCount })}
            checked={isSwitchOn}
            onChange={(keepMustReadUnread) => updateSettings({ keepMustReadUnread })}
            testID="switch-keep-must-read"
          />
        </RowGroup>
      )}
      <RowGroup>
        {OPTION_IDS.map((id, index) => {
          const option = choices?.options[index];
          const count = option && option.articleCount - (keepsMustRead ? option.mustReadCount : 0);
          return (
            <ActionRow
              key={id}
              label={t(`selection.${id}`)}
              value={count === undefined ? undefined : formatNumber(count)}
              disabled={!count}
              autoFocus={id === 'all' && option !== undefined}
              onPress={() => option && closeThenRun(() => markRead(choices.scope, option.selection))}
              testID={`mark-option-${id}`}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

interface MarkReadSheetProps extends MarkTarget {
  /** The open list that `scope` belongs to. */
  list?: ArticleListStore;
  visible: boolean;
  onClose(): void;
}

export function MarkReadSheet({ list, visible, onClose, ...target }: MarkReadSheetProps): ReactNode {
  const { t } = useTranslation('marking');
  const details = useSourceDetails(target.source);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(details.isReadLater ? 'archiveTitle' : 'title')}
      subtitle={formatScopeTitle(details.title, target.scope?.query ?? target.query)}
      testID="mark-read-sheet"
    >
      <MarkChoices target={target} details={details} list={list} onClose={onClose} />
    </Sheet>
  );
}

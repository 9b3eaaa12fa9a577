import { isTreeEdit, type ChangeContent, type ChangeKind } from '@/domain/changes';
import { getDestinationIds } from '@/domain/queueRules';
import type { KindCounts, QueueEntry, QueueSummary } from '@/domain/queueSummary';
import type { Folder } from '@/domain/tree';
import { i18n } from '.';
import { formatAge } from './format';

const KIND_ORDER: readonly ChangeKind[] = [
  'read',
  'unread',
  'star',
  'unstar',
  'subscribe',
  'unsubscribe',
  'renameFeed',
  'moveFeed',
  'createFolder',
  'renameFolder',
  'moveFolder',
  'deleteFolder',
  'saveArticle',
  'unreadable',
];

function translateCounts(group: 'count' | 'outcome', counts: KindCounts): string[] {
  return KIND_ORDER.flatMap((kind) => {
    const count = counts[kind];
    return count ? i18n.t(`queue:${group}.${kind}`, { count }) : [];
  });
}

/** Returns text such as "412 reads, 3 stars, 1 rename". */
export function describeCounts(counts: KindCounts): string {
  return translateCounts('count', counts).join(', ');
}

/** Returns text such as "412 reads, 3 stars, 1 rename; oldest 2 days". */
export function describeSummary({ counts, oldestCreatedAt }: QueueSummary, now: number): string {
  const age = formatAge(oldestCreatedAt ?? now, 'duration', now);
  return i18n.t('queue:summary', { counts: describeCounts(counts), age });
}

/** Returns one line per visible effect of discarding the changes, such as "3 stars are removed". */
export function describeOutcomes({ revertCounts }: QueueSummary): string[] {
  const lines = translateCounts('outcome', revertCounts);
  return lines.length > 0 ? lines : [i18n.t('queue:outcome.none')];
}

/** Returns the new name, or the destination folders' names; empty for a move to the root. */
function describeTarget(content: ChangeContent, folders: readonly Folder[]): string {
  if ('name' in content) return content.name;
  if ('title' in content) return content.title;
  const destinationIds = isTreeEdit(content) ? getDestinationIds(content) : [];
  return folders
    .filter((folder) => destinationIds.includes(folder.id))
    .map((folder) => folder.name)
    .join(', ');
}

export function describeChange(
  { content, itemCount, subject }: QueueEntry,
  folders: readonly Folder[],
): string {
  const target = describeTarget(content, folders);
  return i18n.t(`queue:change.${content.kind}`, {
    count: itemCount,
    subject: subject || i18n.t('queue:change.untitled'),
    target,
    context: target ? undefined : 'root',
  });
}

import type { FeedItem, SourceItem } from './formats/types.ts';
import { groupBy } from './groupBy.ts';

/** What the store holds of an item. For a pruned item, `id` alone is enough. */
export interface StoredItem {
  id: string;
  link?: string | null;
  title?: string;
  publishedAt?: number | null;
}

/** An id is `base` or `base.qualifier`. The qualifier separates items that share a guid. */
const QUALIFIER_SEPARATOR = '.';

/** Fields that separate items with one guid, from the most to the least stable under edits. */
const QUALIFYING_FIELDS: ((item: SourceItem) => string)[] = [
  (item) => normalizeIdentifier(item.link),
  (item) => item.title,
  (item) => String(item.publishedAt),
  (item) => item.contentHtml,
];

/** A 64-bit non-cryptographic hash in base 36. Stored ids depend on it, so it must never change. */
function hashText(text: string): string {
  let high = 0x811c9dc5;
  let low = text.length;
  for (let index = 0; index < text.length; index += 1) {
    high = Math.imul(high ^ text.charCodeAt(index), 0x9e3779b1);
    low = Math.imul(low ^ (high >>> 15), 0x85ebca6b);
    high ^= low >>> 13;
  }
  return [high, low].map((half) => (half >>> 0).toString(36).padStart(7, '0')).join('');
}

/** Unlike `getUrlKey`, this keeps the fragment, which is all that separates the items of some feeds. */
function normalizeIdentifier(identifier: string | null | undefined): string {
  return (identifier ?? '').replace(
    /^https?:\/\/(?:www\.)?([^/?#]*)([^?#]*)/i,
    (_match, host: string, path: string) => `//${host.toLowerCase()}${path.replace(/\/$/, '')}`,
  );
}

function getPrimaryKey({ guid, link, title, publishedAt, contentHtml }: SourceItem): string {
  return (
    normalizeIdentifier(guid || link) || (title || publishedAt ? `${title}\n${publishedAt}` : contentHtml)
  );
}

function getBaseId({ id }: StoredItem): string {
  return id.split(QUALIFIER_SEPARATOR, 1)[0] ?? id;
}

function qualifyId(item: StoredItem, qualifier: string): string {
  return getBaseId(item) + QUALIFIER_SEPARATOR + hashText(`${item.id}\n${qualifier}`);
}

function findCollisions<Item extends StoredItem>(items: Item[]): Item[][] {
  return Array.from(groupBy(items, (item) => item.id).values()).filter((group) => group.length > 1);
}

/** Gives each item an id that is unique in the document and independent of its position. */
export function assignItemIds(sourceItems: SourceItem[]): FeedItem[] {
  const items = sourceItems.map((item) => ({ id: hashText(getPrimaryKey(item)), ...item }));
  let collisions = findCollisions(items);
  for (const getField of QUALIFYING_FIELDS) {
    const colliding = collisions.flat();
    for (const item of colliding) item.id = qualifyId(item, getField(item));
    collisions = findCollisions(colliding);
  }
  for (const identicalItems of collisions) {
    for (const [index, item] of identicalItems.entries()) item.id = qualifyId(item, String(index));
  }
  return items.map(({ guid, ...item }) => item);
}

function isQualified({ id }: StoredItem): boolean {
  return id.includes(QUALIFIER_SEPARATOR);
}

/** Keys that pair an item with a stored one, from the strongest evidence to the weakest. */
const MATCHING_KEYS: ((item: StoredItem) => string)[] = [
  (item) => `${normalizeIdentifier(item.link)}\n${item.title}\n${item.publishedAt}`,
  (item) => `${normalizeIdentifier(item.link)}\n${item.title}`,
  (item) => (isQualified(item) ? item.id : ''),
  (item) => normalizeIdentifier(item.link),
];

/** Maps items that share one base id to the ids under which they are, or must be, stored. */
function matchGroup(items: FeedItem[], storedItems: StoredItem[]): Map<FeedItem, string> {
  const ids = new Map<FeedItem, string>();
  const claimedIds = new Set<string>();
  for (const getKey of MATCHING_KEYS) {
    const storedByKey = groupBy(storedItems, getKey);
    for (const [key, [item, secondItem]] of groupBy(items, getKey)) {
      const [stored, secondStored] = storedByKey.get(key) ?? [];
      const isUniquePair = key && item && stored && !secondItem && !secondStored;
      if (!isUniquePair || ids.has(item) || claimedIds.has(stored.id)) continue;
      ids.set(item, stored.id);
      claimedIds.add(stored.id);
    }
  }

  const prunedIds = new Set(storedItems.filter(({ title }) => title === undefined).map(({ id }) => id));
  for (const item of items) {
    if (ids.has(item) || (isQualified(item) && !claimedIds.has(item.id))) continue;
    // The item's own id may belong to a different stored item, so it is qualified further.
    const idWithLink = qualifyId(item, normalizeIdentifier(item.link));
    const prunedId = [item.id, idWithLink].find((id) => prunedIds.has(id));
    ids.set(item, prunedId ?? qualifyId({ id: idWithLink }, item.title));
  }
  return ids;
}

/**
 * Returns `items` with the ids under which the feed's `storedItems` hold them. An id from `parseFeed`
 * changes when another item with the same guid enters or leaves the document; this undoes that change.
 */
export function matchStoredItems(items: FeedItem[], storedItems: StoredItem[]): FeedItem[] {
  const repeatedBaseIds = new Set([...items, ...storedItems].filter(isQualified).map(getBaseId));
  if (repeatedBaseIds.size === 0) return items;
  const itemGroups = groupBy(items, getBaseId);
  const storedGroups = groupBy(storedItems, getBaseId);
  const ids = new Map(
    Array.from(repeatedBaseIds).flatMap((baseId) =>
      Array.from(matchGroup(itemGroups.get(baseId) ?? [], storedGroups.get(baseId) ?? [])),
    ),
  );
  return items.map((item) => ({ ...item, id: ids.get(item) ?? item.id }));
}

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRssItem, parseRssItems } from '../test/documents.ts';
import { matchStoredItems } from './identity.ts';

function createItem(guid: string, link: string, title: string) {
  return `<guid>${guid}</guid><link>${link}</link><title>${title}</title>`;
}

describe('item ids', () => {
  it('keeps the hash that stored ids depend on', () => {
    expect(parseRssItem('<guid>1</guid>').id).toBe('0mzszxw0jn0k3i');
  });

  it.each([
    ['the guid moves to https', '<guid>http://a.example/1</guid>', '<guid>https://a.example/1</guid>'],
    ['the link moves to https', '<link>http://a.example/1</link>', '<link>https://www.a.example/1/</link>'],
    ['the title and link are edited', createItem('1', '/old', 'Old'), createItem('1', '/new', 'New')],
    ['an item without a guid is retitled', createItem('', '/a', 'Old'), createItem('', '/a', 'New')],
    ['a body is added to a title', '<title>A</title>', '<title>A</title><description>New</description>'],
  ])('stay the same when %s', (_change, before, after) => {
    expect(parseRssItem(after).id).toBe(parseRssItem(before).id);
  });

  it.each([
    ['a guid', createItem('1', '/a', 'A'), createItem('1', '/b', 'A')],
    ['a link', createItem('', '/', 'A'), createItem('', '/', 'B')],
    ['every field', createItem('1', '/a', 'A'), createItem('1', '/a', 'A')],
  ])('differ for items that share %s', (_field, first, second) => {
    const items = parseRssItems(first, second);
    expect(items[0].id).not.toBe(items[1].id);
  });

  it('differ for links that differ only in their fragment', () => {
    expect(parseRssItem('<link>/log#1</link>').id).not.toBe(parseRssItem('<link>/log#2</link>').id);
  });
});

describe('matchStoredItems', () => {
  const first = createItem('same', '/a', 'A');
  const second = createItem('same', '/b', 'B');

  function refreshStore(documents: string[][]) {
    const store = new Map();
    for (const items of documents) {
      for (const item of matchStoredItems(parseRssItems(...items), [...store.values()]))
        store.set(item.id, item);
    }
    return [...store.values()].map(({ title }) => title);
  }

  it('adds no duplicate when a second item with the guid enters', () => {
    expect(refreshStore([[first], [second, first]])).toEqual(['A', 'B']);
  });

  it('adds no duplicate when the other item with the guid leaves', () => {
    expect(refreshStore([[first, second], [second]])).toEqual(['A', 'B']);
  });

  it('applies an edit to an item whose guid repeats', () => {
    expect(refreshStore([[first], [second, createItem('same', '/a', 'Edited')]])).toEqual(['Edited', 'B']);
  });

  it('matches a pruned item by its id alone', () => {
    const pruned = parseRssItems(first, second).map(({ id }) => ({ id }));
    expect(matchStoredItems(parseRssItems(second), pruned)[0].id).toBe(pruned[1].id);
  });

  it('stores each item once, however the items with a repeated guid come and go', () => {
    const documents = fc.array(fc.shuffledSubarray(['A', 'B', 'C', 'D', 'E'], { minLength: 1 }));
    fc.assert(
      fc.property(documents, (later) => {
        const titles = [['A', 'B'], ...later];
        const stored = refreshStore(
          titles.map((document) => document.map((title) => createItem('same', `/${title}`, title))),
        );
        expect(stored).toEqual([...new Set(titles.flat())]);
      }),
      { seed: 7 },
    );
  });
});

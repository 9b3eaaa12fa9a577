import { expect, test } from 'vitest';
import { createSyncedDevice } from '../../test/library/fixtures';

const ARTICLES = [
  {
    title: 'Café culture',
    author: 'Newsroom',
    contentHtml: '<p class="lead">Straße in Łódź, Ελλάδα, МОСКВА</p>',
  },
  { title: 'Modern C++', contentHtml: '<p>Templates AND "concepts"</p>' },
  { title: 'Plain C', contentHtml: '<p>Pointers</p>' },
  { title: '天气', contentHtml: '<p>今天北京下雨</p>' },
  { title: 'お知らせ', contentHtml: '<p>新しいデータベースを公開</p>' },
];

test.each([
  ['cafe', ['Café culture']],
  ['CULT', ['Café culture']],
  ['newsroom', ['Café culture']],
  ['strasse lodz', ['Café culture']],
  ['ελλαδα москва', ['Café culture']],
  ['C++', ['Modern C++']],
  ['AND', ['Modern C++']],
  ['"concepts', ['Modern C++']],
  ['北京', ['天气']],
  ['京北', []],
  ['データ', ['お知らせ']],
  ['pointers OR templates', []],
  ['lead', []],
  ['text:* (', []],
  ['"', []],
])('a search for %s finds %j', async (query, expectedTitles) => {
  const { device, service, feed } = await createSyncedDevice();
  for (const article of ARTICLES) service.addArticle(feed, article);
  await device.sync();

  expect(await device.listTitles({ query })).toEqual(expectedTitles);
});

test('a search keeps to its source', async () => {
  const { device, service } = await createSyncedDevice(['Tides today']);
  service.addArticle(service.addFeed('Other'), { title: 'Tides tomorrow' });
  await device.sync();
  const { id } = await device.findFeed('Other');

  expect(await device.listTitles({ query: 'tides', source: { kind: 'feed', id } })).toEqual([
    'Tides tomorrow',
  ]);
});

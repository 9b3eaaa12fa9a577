import { expect, test } from 'vitest';
import { recordRoute, toSavedRoute, type SavedRoute } from './savedRoutes';

function visitPaths(...pathnames: string[]) {
  return pathnames
    .reduce<SavedRoute[]>((routes, pathname) => recordRoute(routes, { pathname }), [])
    .map((route) => route.pathname);
}

test('a tab replaces the whole stack', () => {
  expect(visitPaths('/', '/list', '/settings')).toEqual(['/settings']);
});

test('going back drops the screens above', () => {
  expect(visitPaths('/', '/hot-links', '/list', '/article/1', '/hot-links')).toEqual(['/', '/hot-links']);
});

test('the next article replaces the previous one', () => {
  expect(visitPaths('/must-read', '/article/1', '/article/2')).toEqual(['/must-read', '/article/2']);
});

test('a screen opened by a link sits above Sources', () => {
  expect(visitPaths('/article/1')).toEqual(['/', '/article/1']);
});

test.each(['/debug/reset-pending', '/subscribe', '/oauth', '/account/sign-in', '/article/link', '/premium'])(
  '%s is never saved',
  (pathname) => {
    expect(visitPaths('/', '/list', pathname)).toEqual(['/', '/list']);
  },
);

test('a list keeps its view, and not the request to focus its search field', () => {
  expect(toSavedRoute('/list', { source: 'feed:1', search: '1' }).params).toEqual({ source: 'feed:1' });
});

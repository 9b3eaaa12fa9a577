import { expect, it, vi } from 'vitest';
import { ApiError } from '../../http/apiError.ts';
import type { ServiceClient } from '../adapter.ts';
import { fetchPhaseStep } from './articlePages.ts';
import { decodeCursor } from './cursor.ts';

const EMPTY_PAGE = { articles: [], nextToken: null };

function fetchSecondPage(listArticles: ServiceClient['listArticles']) {
  return fetchPhaseStep({ listArticles } as ServiceClient, { ...decodeCursor(null, ''), token: '100' }, []);
}

it('asks for a smaller page after a timeout', async () => {
  const { cursor } = await fetchSecondPage(async (_query, { size }) => {
    if (size > 200) throw new ApiError('timeout', 'The server did not answer in time.');
    return EMPTY_PAGE;
  });
  expect(cursor.phase).toBe('starred');
});

it('fails after the second timeout', async () => {
  const listArticles = vi
    .fn()
    .mockRejectedValue(new ApiError('timeout', 'The server did not answer in time.'));
  await expect(fetchSecondPage(listArticles)).rejects.toMatchObject({ code: 'timeout' });
  expect(listArticles).toHaveBeenCalledTimes(2);
});

it('asks for smaller pages only while many are in flight', async () => {
  const listArticles = vi.fn<ServiceClient['listArticles']>().mockResolvedValue(EMPTY_PAGE);
  await Promise.all(Array.from({ length: 20 }, () => fetchSecondPage(listArticles)));
  await fetchSecondPage(listArticles);
  expect(listArticles.mock.calls.slice(-2).map(([, { size }]) => size)).toEqual([100, 500]);
});

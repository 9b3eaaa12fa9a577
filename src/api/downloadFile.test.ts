import { afterAll, expect, test } from 'vitest';
import { startSampleSites } from '../../dev/sites';
import { downloadFile } from './downloadFile';

const sites = await startSampleSites();
afterAll(() => sites.close());

test('returns a file of exactly maxBytes', async () => {
  expect(await downloadFile(sites.setResponse('/small', { body: '1234' }), 4)).toHaveLength(4);
});

test('rejects a file over maxBytes', async () => {
  const download = downloadFile(sites.setResponse('/large', { body: '12345' }), 4);

  await expect(download).rejects.toMatchObject({ failure: { code: 'response_too_large' } });
});

test('rejects with the status of an error response', async () => {
  const download = downloadFile(sites.setResponse('/gone', { status: 410 }), 4);

  await expect(download).rejects.toMatchObject({ failure: { upstreamStatus: 410 } });
});

import { describe, expect, it } from 'vitest';
import { setUpConnectedDevices } from '../device/connectedDevice.ts';

const connectDevice = setUpConnectedDevices();

describe('a FreshRSS feed outside the reading list', () => {
  it('keeps its unread and starred articles', async () => {
    const { user, syncCleanly, readAgreedMarks } = await connectDevice('freshrss');
    user.getFeed('Beta').isShownSeparately = true;
    await syncCleanly();
    expect(await readAgreedMarks()).toEqual({ unread: ['A1', 'A2', 'B1', 'G1'], starred: ['B1'] });
  });

  it('delivers a new article in the next sync', async () => {
    const { user, syncCleanly, listTitles } = await connectDevice('freshrss');
    user.getFeed('Beta').isShownSeparately = true;
    user.addArticles('Beta', [{ title: 'B3' }]);
    await syncCleanly();
    expect(await listTitles('unread')).toContain('B3');
  });
});

describe('a FreshRSS feed that is hidden from every list', () => {
  it('keeps its stars', async () => {
    const { user, syncCleanly, listTitles } = await connectDevice('freshrss');
    user.getFeed('Beta').isHidden = true;
    await syncCleanly();
    expect(await listTitles('starred')).toEqual(['B1']);
  });

  it('returns with its marks when it is shown again', async () => {
    const { user, syncCleanly, readAgreedMarks } = await connectDevice('freshrss');
    for (const isHidden of [true, false]) {
      user.getFeed('Beta').isHidden = isHidden;
      await syncCleanly();
    }
    expect(await readAgreedMarks()).toEqual({ unread: ['A1', 'A2', 'B1', 'G1'], starred: ['B1'] });
  });
});

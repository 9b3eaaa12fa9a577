import type { RemoteTree } from '@riffle/contract';
import type { ServiceHttp } from '../../serviceHttp.ts';

export const SAVED_FEED_ID = 'saved';

/** A read-later library is presented as one feed. */
export function createSavedTree({ serviceName, baseUrl }: ServiceHttp): RemoteTree {
  return {
    folders: [],
    feeds: [{ id: SAVED_FEED_ID, title: serviceName, feedUrl: baseUrl, siteUrl: baseUrl, folderIds: [] }],
  };
}

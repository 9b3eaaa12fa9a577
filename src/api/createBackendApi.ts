import type { MediaResponse, RelayMetadata } from '@riffle/contract';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { BackendApi } from './backendApi';
import { createHttpClient, type HttpClientOptions } from './httpClient';

const EXTRACT_TIMEOUT_MS = 10 * SECOND_MS;
/** One sync request can be many requests to the service. */
const SYNC_TIMEOUT_MS = 2 * MINUTE_MS;

export function createBackendApi(options: HttpClientOptions): BackendApi {
  const sendRequest = createHttpClient(options);
  const getJson = async <Body>(url: string, params?: object, timeout?: number): Promise<Body> =>
    (await sendRequest<Body>({ url, params, timeout })).data;
  const postJson = async <Body>(url: string, data: object, timeout?: number): Promise<Body> =>
    (await sendRequest<Body>({ method: 'post', url, data, timeout })).data;

  return {
    listServices: () => getJson('/services'),
    testSession: (request) => postJson('/session/test', request),
    startOAuth: (request) => postJson('/session/oauth/start', request),
    exchangeOAuthCode: (request) => postJson('/session/oauth/exchange', request),
    signOut: (request) => postJson('/session/sign-out', request),

    pullPage: (request) => postJson('/sync/pull', request, SYNC_TIMEOUT_MS),
    compareDigests: (request) => postJson('/sync/compare', request, SYNC_TIMEOUT_MS),
    fetchArticles: (request) => postJson('/sync/articles', request, SYNC_TIMEOUT_MS),
    sendMarks: (request) => postJson('/sync/marks', request, SYNC_TIMEOUT_MS),
    sendOperation: (request) => postJson('/sync/operation', request, SYNC_TIMEOUT_MS),

    discoverFeeds: (url) => getJson('/discover', { url }),
    extractPage: (url) => getJson('/extract', { url }, EXTRACT_TIMEOUT_MS),
    async relayFeed(data) {
      const response = await sendRequest<ArrayBuffer>({
        method: 'post',
        url: '/relay',
        data,
        responseType: 'arraybuffer',
      });
      const metadata: RelayMetadata = JSON.parse(
        decodeURIComponent(String(response.headers['riffle-relay'])),
      );
      return { ...metadata, bytes: new Uint8Array(response.data) };
    },
    async registerThumbnails(urls) {
      const { ids } = await postJson<MediaResponse>('/media', { urls });
      return ids.map((id) => `${options.getBaseUrl()}/media/${id}`);
    },

    testSmtp: (settings) => postJson('/mail/test', settings),
    sendMail: (request) => postJson('/mail/send', request),
    forgetSmtp: (request) => postJson('/mail/forget', request),
  };
}

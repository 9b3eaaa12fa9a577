import { findDifferingBuckets, hashRemoteId } from '@riffle/contract';
import type * as Wire from '@riffle/contract';
import type { BackendApi } from '@/api/backendApi';
import { FailureError, type Failure } from '@/domain/failures';
import { StandInService } from './standInService';

const FAILURES_BY_STATUS: Record<401 | 429 | 500, Failure> = {
  401: { code: 'auth_failed', message: 'The service refused the credentials.' },
  429: { code: 'rate_limited', message: 'Too many requests.', retryAfterSeconds: 600 },
  500: { code: 'internal_error', message: 'Internal error.' },
};

export interface RecordedRequest {
  method: keyof BackendApi;
  body: unknown;
}

/** An in-process backend. Sync routes are stateful; the others answer with fixed values. */
export class StandInBackend implements BackendApi {
  /** Makes every request fail with this status. */
  failureStatus: 401 | 429 | 500 | null = null;
  delayMs = 0;
  pageSize = 500;
  /** Runs before a request is applied. Throwing fails the request. */
  beforeRequest?: (request: RecordedRequest) => unknown;
  /** Runs after a request is applied. Throwing loses the response; waiting delays it. */
  afterRequest?: (request: RecordedRequest) => unknown;
  readonly requests: RecordedRequest[] = [];
  readonly rejectedArticleIds = new Set<string>();
  private readonly services = new Map<string, StandInService>();

  /** The token reference is `<service id>:<user name>`. */
  getService(tokenRef: string) {
    const service =
      this.services.get(tokenRef) ?? new StandInService(tokenRef.split(':')[0] as Wire.ServiceId);
    this.services.set(tokenRef, service);
    return service;
  }

  listBodies<Body>(method: keyof BackendApi) {
    return this.requests
      .filter((request) => request.method === method)
      .map((request) => request.body as Body);
  }

  private async handleRequest<Response>(method: keyof BackendApi, body: unknown, respond: () => Response) {
    const request = { method, body };
    this.requests.push(request);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    await this.beforeRequest?.(request);
    if (this.failureStatus) throw new FailureError(FAILURES_BY_STATUS[this.failureStatus]);
    const response = structuredClone(respond());
    await this.afterRequest?.(request);
    return response;
  }

  listServices() {
    return this.handleRequest('listServices', null, () => []);
  }

  testSession(request: Wire.SessionTestRequest) {
    const { service, serverUrl = null, username = 'reader' } = request;
    return this.handleRequest('testSession', request, () => ({
      tokenRef: `${service}:${username}`,
      serverUrl,
      username,
      userId: username,
    }));
  }

  startOAuth(request: Wire.OAuthStartRequest) {
    const response = {
      authorizationEndpoint: 'https://oauth.example/',
      clientId: 'client',
      scopes: [],
      usePkce: false,
    };
    return this.handleRequest('startOAuth', request, () => response);
  }

  exchangeOAuthCode(request: Wire.OAuthExchangeRequest) {
    return this.testSession(request);
  }

  signOut(request: Wire.SessionRequest) {
    return this.handleRequest('signOut', request, () => undefined);
  }

  pullPage(request: Wire.PullRequest) {
    return this.handleRequest<Wire.PullResponse>('pullPage', request, () => {
      const { folders, feeds, articles } = this.getService(request.tokenRef);
      const digest = String(hashRemoteId(JSON.stringify([folders, feeds])));
      const remaining = [...articles.values()].filter(({ sequence }) => sequence > Number(request.cursor));
      const page = remaining.slice(0, this.pageSize);
      return {
        tree: digest === request.treeDigest ? null : { folders, feeds, digest },
        articles: page,
        states: [],
        deletedIds: [],
        needsFullCheck: false,
        cursor: String(page.at(-1)?.sequence ?? Number(request.cursor)),
        hasMore: remaining.length > page.length,
      };
    });
  }

  compareDigests(request: Wire.CompareRequest) {
    const service = this.getService(request.tokenRef);
    const compareSet = (ids: string[], digest: string) => ({
      buckets: findDifferingBuckets(new Set(ids), digest),
      isComplete: true,
      truncatedFeedIds: [],
    });
    return this.handleRequest<Wire.CompareResponse>('compareDigests', request, () => ({
      unread: compareSet(
        service.listIds((article) => !article.isRead),
        request.unreadDigest,
      ),
      starred: compareSet(
        service.listIds((article) => article.isStarred),
        request.starredDigest,
      ),
    }));
  }

  fetchArticles(request: Wire.ArticlesRequest) {
    const { articles } = this.getService(request.tokenRef);
    return this.handleRequest('fetchArticles', request, () => ({
      articles: request.ids.flatMap((id) => articles.get(id) ?? []),
    }));
  }

  sendMarks(request: Wire.MarksRequest) {
    return this.handleRequest<Wire.MarksResponse>('sendMarks', request, () => {
      const acceptedIds = request.ids.filter((id) => !this.rejectedArticleIds.has(id));
      for (const id of acceptedIds) {
        const article = this.getService(request.tokenRef).articles.get(id);
        if (article) article[request.field === 'read' ? 'isRead' : 'isStarred'] = request.value;
      }
      const rejected = request.ids
        .filter((id) => this.rejectedArticleIds.has(id))
        .map((id) => ({ id, reason: 'Too old.' }));
      return { acceptedIds, rejected, failure: null };
    });
  }

  sendOperation(request: Wire.OperationRequest) {
    return this.handleRequest('sendOperation', request, () =>
      this.getService(request.tokenRef).applyOperation(request.operation),
    );
  }

  discoverFeeds(url: string) {
    const feed = { feedUrl: 'https://site.example/feed', title: 'Site', siteUrl: 'https://site.example/' };
    return this.handleRequest('discoverFeeds', url, () => ({ ...feed, feeds: [feed] }));
  }

  extractPage(url: string) {
    return this.handleRequest('extractPage', url, () => ({
      title: 'Page',
      text: 'Full text',
      html: '<p>Full text</p>',
    }));
  }

  relayFeed(request: Wire.RelayRequest): Promise<never> {
    return this.handleRequest('relayFeed', request, () => {
      throw new FailureError({ code: 'host_not_found', message: 'The stand-in backend reaches no host.' });
    });
  }

  registerThumbnails(urls: string[]) {
    return this.handleRequest('registerThumbnails', urls, () =>
      urls.map((url) => `https://backend.example/media/${hashRemoteId(url)}`),
    );
  }

  testSmtp(settings: Wire.SmtpSettings) {
    return this.handleRequest('testSmtp', settings, () => ({ tokenRef: 'smtp' }));
  }

  sendMail(request: Wire.MailSendRequest) {
    return this.handleRequest('sendMail', request, () => undefined);
  }

  forgetSmtp(request: Wire.SessionRequest) {
    return this.handleRequest('forgetSmtp', request, () => undefined);
  }
}

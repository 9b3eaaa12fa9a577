import { setTimeout as delay } from 'node:timers/promises';
import { Router, text, type Request, type Response } from 'express';
import { Reply, type Protocol, type Routes, type UserRequest, type WireRequest } from './protocol.ts';
import type { FeedSeed } from './seed.ts';
import type { StandInUser } from './user.ts';

const GENERATED_BACKLOG_SIZE = 3;

function getBodyText(request: Request): string {
  return typeof request.body === 'string' ? request.body : '';
}

function toWireRequest(request: Request, users: readonly StandInUser[]): WireRequest {
  return {
    query: new URL(request.url, 'http://localhost').searchParams,
    form: new URLSearchParams(request.is('urlencoded') ? getBodyText(request) : ''),
    pathParams: Object.fromEntries(Object.entries(request.params).map(([name, value]) => [name, `${value}`])),
    getHeader: (name) => request.get(name) ?? '',
    readJson: () => JSON.parse(request.is('json') ? getBodyText(request) : '{}'),
    users,
  };
}

function sendResult(response: Response, result: unknown): void {
  const { status, body, headers } = result instanceof Reply ? result : new Reply(200, result);
  response.status(status).type(typeof body === 'string' ? 'text' : 'json');
  response.set(headers).send(body);
}

function applyWriteFaults({ faults }: StandInUser, kind: 'marks' | undefined): void {
  if (kind === 'marks' && faults.refuseMarks) throw new Reply(400, 'Bad Request');
  if (!faults.failWriteNumber) return;
  faults.failWriteNumber -= 1;
  if (faults.failWriteNumber === 0) throw new Reply(500, 'Internal Server Error');
}

/** Subscribing makes no request: a URL is either in `catalog` or gets a generated backlog. */
function lookUpFeed(catalog: FeedSeed[], feedUrl: string): FeedSeed {
  const known = catalog.find((feed) => feed.feedUrl === feedUrl);
  if (known) return { ...known, folders: [] };
  const { hostname, origin } = new URL(feedUrl);
  return { title: hostname, feedUrl, siteUrl: `${origin}/`, articles: GENERATED_BACKLOG_SIZE };
}

/** Serves one protocol, with authentication and fault injection in front of its routes. */
export function createRouter(protocol: Protocol, users: readonly StandInUser[], catalog: FeedSeed[]): Router {
  const router = Router().use(text({ type: '*/*', limit: '1mb' }));

  async function toUserRequest(request: Request): Promise<UserRequest> {
    const wireRequest = toWireRequest(request, users);
    const user = protocol.authenticate(wireRequest);
    if (!user) throw protocol.refuse('auth_failed', wireRequest);

    const loggedRequest = { method: request.method, url: request.url, body: getBodyText(request) };
    user.requests.push(loggedRequest);
    await user.faults.onRequest?.(loggedRequest);
    const { delayMs, refusal, status, body, headers, retryAfterSeconds } = user.faults;
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    if (refusal) throw protocol.refuse(refusal, wireRequest);
    if (status !== undefined || body !== undefined) {
      throw new Reply(
        status ?? 200,
        body,
        retryAfterSeconds ? { ...headers, 'Retry-After': `${retryAfterSeconds}` } : headers,
      );
    }
    return {
      ...wireRequest,
      user,
      account: user.account,
      beginWrite: (kind) => applyWriteFaults(user, kind),
      loadFeed: (feedUrl) => (user.faults.refuseSubscribe ? null : lookUpFeed(catalog, feedUrl)),
    };
  }

  function addRoutes<Input>(
    routes: Routes<Input>,
    prepare: (request: Request) => Input | Promise<Input>,
  ): void {
    for (const [route, handle] of Object.entries(routes)) {
      const [method, path = ''] = route.split(' ');
      router.all(path, async (request, response, next) => {
        if (request.method !== method) return next();
        try {
          sendResult(response, handle(await prepare(request)));
        } catch (error) {
          if (!(error instanceof Reply)) throw error;
          sendResult(response, error);
        }
      });
    }
  }

  addRoutes(protocol.publicRoutes ?? {}, (request) => toWireRequest(request, users));
  addRoutes(protocol.routes, toUserRequest);
  return router;
}

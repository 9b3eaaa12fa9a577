import type { CredentialField, ServiceId, ServiceKind } from './services.ts';

// Every route needs the device token as a bearer, except `POST /devices`, `GET /health` and `GET /media/{id}`.

/** `POST /devices` */
export interface DeviceResponse {
  token: string;
}

/** `GET /health` */
export interface HealthResponse {
  status: 'ok';
}

/** One element of `GET /services`. */
export interface ServiceAvailability {
  id: ServiceId;
  name: string;
  kind: ServiceKind;
  /** At least one sign-in method works on this backend. */
  available: boolean;
  oauthAvailable: boolean;
}

export type Credentials = Partial<Record<CredentialField, string>>;

/** `POST /session/test` */
export interface SessionTestRequest extends Credentials {
  service: ServiceId;
}

/** The response of `POST /session/test` and `POST /session/oauth/exchange`. `POST /session/sign-out` deletes it. */
export interface SessionResponse {
  tokenRef: string;
  /** The normalised server URL; `null` for a hosted service. */
  serverUrl: string | null;
  username: string;
  /** Stable for one user of one server, whichever sign-in method was used. */
  userId: string;
}

/** `POST /session/oauth/start` */
export interface OAuthStartRequest {
  service: ServiceId;
  redirectUri: string;
  serverUrl?: string;
}

export interface OAuthStartResponse {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  usePkce: boolean;
}

/** `POST /session/oauth/exchange` */
export interface OAuthExchangeRequest extends OAuthStartRequest {
  code: string;
  codeVerifier?: string;
}

export interface DiscoveredFeed {
  feedUrl: string;
  title: string;
  siteUrl: string | null;
}

/** `GET /discover?url=`: the first feed found, and all of them in `feeds`. */
export interface DiscoverResponse extends DiscoveredFeed {
  feeds: DiscoveredFeed[];
}

/** `GET /extract?url=` */
export interface ExtractResponse {
  title: string;
  text: string;
  /** Sanitised. */
  html: string;
}

export interface FeedRequest {
  url: string;
  etag: string | null;
  lastModified: string | null;
}

export const MAX_NEXT_FEEDS = 63;

/** `POST /relay`: fetches a feed for the browser build. The URL is in the body, which proxies do not log. */
export interface RelayRequest extends FeedRequest {
  /** The relay may go on to these, in order, for as long as each answer is a 304. */
  nextFeeds?: FeedRequest[];
}

/**
 * The relay's response is `application/octet-stream`, empty unless `status` is 200.
 * This value is in its `Riffle-Relay` header, as URI-encoded JSON.
 */
export interface RelayMetadata {
  /** The number of requested feeds that answered 304 before the one that the other fields describe. */
  unchangedCount: number;
  /** The feed server's HTTP status. */
  status: number;
  finalUrl: string;
  /** There was at least one redirect, and each was a 301 or 308. */
  isPermanentRedirect: boolean;
  contentType: string | null;
  etag: string | null;
  lastModified: string | null;
  retryAfter: string | null;
}

/** `POST /media`: registers image URLs. `GET /media/{id}` fetches, shrinks and stores each on first use. */
export interface MediaRequest {
  urls: string[];
}

export interface MediaResponse {
  /** Unguessable ids, in the order of `urls`. */
  ids: string[];
}

/** `POST /mail/test`: verifies the SMTP settings and stores them, encrypted. */
export interface SmtpSettings {
  host: string;
  port: number;
  security: 'tls' | 'starttls' | 'none';
  username: string;
  password: string;
  fromAddress: string;
}

/** Also the body of `POST /mail/forget`, which deletes the stored settings and answers 204. */
export interface MailTestResponse {
  tokenRef: string;
}

/**
 * `POST /mail/send` answers 204. A repeated `idempotencyKey` never sends a second message: it answers 204 if
 * the first was accepted, and `rejected` if its outcome is unknown. A key whose send surely failed is free again.
 */
export interface MailSendRequest {
  tokenRef: string;
  idempotencyKey: string;
  to: string;
  subject: string;
  body: string;
}

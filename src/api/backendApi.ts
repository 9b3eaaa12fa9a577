import type * as Wire from '@riffle/contract';

export interface FeedResponse extends Wire.RelayMetadata {
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SessionApi {
  listServices(): Promise<Wire.ServiceAvailability[]>;
  testSession(request: Wire.SessionTestRequest): Promise<Wire.SessionResponse>;
  startOAuth(request: Wire.OAuthStartRequest): Promise<Wire.OAuthStartResponse>;
  exchangeOAuthCode(request: Wire.OAuthExchangeRequest): Promise<Wire.SessionResponse>;
  signOut(request: Wire.SessionRequest): Promise<void>;
}

export interface SyncApi {
  pullPage(request: Wire.PullRequest): Promise<Wire.PullResponse>;
  compareDigests(request: Wire.CompareRequest): Promise<Wire.CompareResponse>;
  fetchArticles(request: Wire.ArticlesRequest): Promise<Wire.ArticlesResponse>;
  sendMarks(request: Wire.MarksRequest): Promise<Wire.MarksResponse>;
  sendOperation(request: Wire.OperationRequest): Promise<Wire.OperationResponse>;
}

export interface ContentApi {
  discoverFeeds(url: string): Promise<Wire.DiscoverResponse>;
  extractPage(url: string): Promise<Wire.ExtractResponse>;
  relayFeed(request: Wire.RelayRequest): Promise<FeedResponse>;
  /** Returns the thumbnail URL of each image URL, in the same order. */
  registerThumbnails(imageUrls: string[]): Promise<string[]>;
}

export interface MailApi {
  testSmtp(settings: Wire.SmtpSettings): Promise<Wire.MailTestResponse>;
  sendMail(request: Wire.MailSendRequest): Promise<void>;
  forgetSmtp(request: Wire.SessionRequest): Promise<void>;
}

/** Every method rejects with a `FailureError`. */
export interface BackendApi extends SessionApi, SyncApi, ContentApi, MailApi {}

/** Reaches feeds and sites: directly on a phone, through the backend in a browser. */
export interface FeedClient {
  fetchFeed: (request: Wire.RelayRequest) => Promise<FeedResponse>;
  /** How many `nextFeeds` `fetchFeed` can use. */
  maxNextFeeds: number;
  /** Returns at least one feed, or rejects. */
  findFeeds: (typedUrl: string) => Promise<Wire.DiscoveredFeed[]>;
}

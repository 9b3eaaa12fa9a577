import { array, number, object, string, type ObjectSchema } from 'yup';
import { ERROR_STATUS, type ErrorBody, type ErrorCode } from './errors.ts';
import {
  MAX_NEXT_FEEDS,
  type DeviceResponse,
  type DiscoveredFeed,
  type DiscoverResponse,
  type ExtractResponse,
  type HealthResponse,
  type MailSendRequest,
  type MediaRequest,
  type MediaResponse,
  type RelayRequest,
  type SmtpSettings,
} from './routes.ts';
import type { SessionRequest } from './sync.ts';

export const MAX_URL_LENGTH = 4096;
export const MAX_HEADER_VALUE_LENGTH = 1024;
/** The maximum number of URLs in one `POST /media` request. */
const MAX_MEDIA_URLS = 200;

const HEADER_VALUE = /^[\t\x20-\x7e\x80-\xff]*$/;
const HOST_NAME_OR_ADDRESS = /^(?:[\p{L}\p{N}_.-]+|[\da-f]*:[\da-f]*:[\da-f:.]+)$/iu;

// yup's own url() refuses "localhost" and other single-label hosts.
export const httpUrl = string()
  .trim()
  .required()
  .max(MAX_URL_LENGTH)
  .matches(/^https?:\/\/[^\s/?#]/i, 'must be an http or https URL')
  .test('url', 'must be a valid URL', (value) => URL.canParse(value));
const headerValue = string()
  .max(MAX_HEADER_VALUE_LENGTH)
  .matches(HEADER_VALUE, 'must be a valid header value')
  .nullable()
  .default(null);
const emailAddress = string().trim().required().max(254).email();

// Requests

/** `url` is an address as typed, with or without a scheme. */
export const discoverQuerySchema = object({ url: string().trim().required().max(MAX_URL_LENGTH) });

export const extractQuerySchema = object({ url: httpUrl });

export const tokenRefSchema: ObjectSchema<SessionRequest> = object({
  tokenRef: string().required().max(200),
});

const feedRequestSchema = object({ url: httpUrl, etag: headerValue, lastModified: headerValue });

export const relayRequestSchema: ObjectSchema<RelayRequest> = feedRequestSchema.shape({
  nextFeeds: array(feedRequestSchema.required()).max(MAX_NEXT_FEEDS),
});

// An unusable URL gets an id that fails to load, so that one bad image does not fail its batch.
export const mediaRequestSchema: ObjectSchema<MediaRequest> = object({
  urls: array(string().defined()).required().max(MAX_MEDIA_URLS),
});

export const smtpSettingsSchema: ObjectSchema<SmtpSettings> = object({
  host: string()
    .trim()
    .required()
    .max(253)
    .matches(HOST_NAME_OR_ADDRESS, 'must be a host name or IP address'),
  port: number().required().integer().min(1).max(65_535),
  security: string()
    .required()
    .oneOf(['tls', 'starttls', 'none'] as const),
  /** Empty for a server that needs no authentication. */
  username: string().trim().defined().max(320),
  password: string().defined().max(1024),
  fromAddress: emailAddress,
});

export const mailSendRequestSchema: ObjectSchema<MailSendRequest> = tokenRefSchema.shape({
  idempotencyKey: string()
    .required()
    .max(100)
    .matches(/^[\x21-\x7e]*$/, 'must be printable ASCII'),
  to: emailAddress,
  subject: string().defined().max(5000),
  body: string().defined().max(100_000),
});

// Responses

export const errorBodySchema: ObjectSchema<ErrorBody> = object({
  code: string()
    .required()
    .oneOf(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: string().required(),
  retryAfterSeconds: number(),
  upstreamStatus: number(),
});

export const deviceResponseSchema: ObjectSchema<DeviceResponse> = object({ token: string().required() });

export const healthResponseSchema: ObjectSchema<HealthResponse> = object({
  status: string()
    .required()
    .oneOf(['ok'] as const),
});

const discoveredFeedSchema: ObjectSchema<DiscoveredFeed> = object({
  feedUrl: string().required(),
  title: string().defined(),
  siteUrl: string().defined().nullable(),
});

export const discoverResponseSchema: ObjectSchema<DiscoverResponse> = discoveredFeedSchema.shape({
  feeds: array(discoveredFeedSchema).required(),
});

export const extractResponseSchema: ObjectSchema<ExtractResponse> = object({
  title: string().defined(),
  text: string().required(),
  html: string().required(),
});

export const mediaResponseSchema: ObjectSchema<MediaResponse> = object({
  ids: array(string().required()).required(),
});

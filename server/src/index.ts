export { DatabaseConnectionError } from './database/openDatabase.ts';
export type { OAuthClient, ServerOptions, ServiceOptions } from './options.ts';
export type { AllowLists, OutboundPolicy } from './outbound/allowList.ts';
export { RATE_LIMITS } from './rateLimit/rateLimits.ts';
export { startServer, type RunningServer } from './startServer.ts';

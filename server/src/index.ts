export { DatabaseConnectionError } from './database/openDatabase.ts';
export type { ServerOptions, ServiceOptions } from './options.ts';
export type { AllowLists } from './outbound/allowList.ts';
export { RATE_LIMITS } from './rateLimit/rateLimits.ts';
export { startServer, type RunningServer } from './startServer.ts';

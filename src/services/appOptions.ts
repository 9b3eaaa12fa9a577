import type { Billing } from './billing';
import type { PushChannel } from './pushChannel';

/** What an entry point injects through `startApp`. */
export interface AppOptions {
  billing?: Billing;
  push?: PushChannel;
  /** Takes precedence over EXPO_PUBLIC_API_URL. */
  defaultApiUrl?: string;
}

let appOptions: AppOptions = {};

export function setAppOptions(options: AppOptions): void {
  appOptions = options;
}

export function getAppOptions(): AppOptions {
  return appOptions;
}

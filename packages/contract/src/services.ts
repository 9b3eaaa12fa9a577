export const SERVICE_IDS = [
  'feedbin',
  'feedly',
  'inoreader',
  'newsblur',
  'theoldreader',
  'bazqux',
  'freshrss',
  'miniflux',
  'ttrss',
  'nextcloud',
  'instapaper',
  'wallabag',
  'readeck',
] as const;

export type ServiceId = (typeof SERVICE_IDS)[number];
export type ServiceKind = 'feedSync' | 'readLater';
export type CredentialField =
  'serverUrl' | 'username' | 'password' | 'apiToken' | 'clientId' | 'clientSecret';

/** What a service's API can do. An edit outside these stays on the device, labelled "local only". */
export interface Capabilities {
  /** Covers unsubscribe too. */
  subscribe: boolean;
  renameFeed: boolean;
  moveFeed: boolean;
  /** `implicit`: no call creates a folder; it appears with its first feed. */
  createFolder: 'explicit' | 'implicit' | 'unsupported';
  renameFolder: boolean;
  /** A folder can be created in, or moved to, another folder. */
  nestFolder: boolean;
  deleteFolder: boolean;
}

export interface ServiceDefinition {
  name: string;
  kind: ServiceKind;
  /** The fields of the sign-in form; empty where OAuth is the only method. */
  credentialFields: readonly CredentialField[];
  /** Makes `serverUrl` optional: the service is hosted, and can also be self-hosted. */
  defaultServerUrl?: string;
  /** `operatorClient` needs a client id from the backend's operator; `dynamicClient` registers one per sign-in. */
  oauth?: 'operatorClient' | 'dynamicClient';
  /** The maximum number of article ids in one `POST /sync/marks` request. */
  markBatchSize: number;
  /** The minimum interval between automatic pulls, which keeps an account within the service's quota. */
  minPullIntervalSeconds: number;
  /** How long marks are collected before they are sent, where write requests have a small quota. */
  markDelaySeconds?: number;
  capabilities: Capabilities;
}

const FLAT_FOLDERS: Capabilities = {
  subscribe: true,
  renameFeed: true,
  moveFeed: true,
  createFolder: 'explicit',
  renameFolder: true,
  nestFolder: false,
  deleteFolder: true,
};
const LABEL_FOLDERS: Capabilities = { ...FLAT_FOLDERS, createFolder: 'implicit' };
const READ_ONLY_TREE: Capabilities = {
  subscribe: false,
  renameFeed: false,
  moveFeed: false,
  createFolder: 'unsupported',
  renameFolder: false,
  nestFolder: false,
  deleteFolder: false,
};

const HOSTED_LOGIN = ['username', 'password'] as const;
const SELF_HOSTED_LOGIN = ['serverUrl', 'username', 'password'] as const;

const FEED_SYNC = { kind: 'feedSync', markBatchSize: 1000, minPullIntervalSeconds: 0 } as const;
const READ_LATER = {
  kind: 'readLater',
  markBatchSize: 20,
  minPullIntervalSeconds: 0,
  capabilities: READ_ONLY_TREE,
} as const;

export const SERVICES: Record<ServiceId, ServiceDefinition> = {
  feedbin: { ...FEED_SYNC, name: 'Feedbin', credentialFields: HOSTED_LOGIN, capabilities: LABEL_FOLDERS },
  feedly: {
    ...FEED_SYNC,
    name: 'Feedly',
    credentialFields: [],
    oauth: 'operatorClient',
    markBatchSize: 300,
    minPullIntervalSeconds: 900,
    capabilities: FLAT_FOLDERS,
  },
  inoreader: {
    ...FEED_SYNC,
    name: 'Inoreader',
    credentialFields: [],
    oauth: 'operatorClient',
    minPullIntervalSeconds: 5400,
    markDelaySeconds: 300,
    capabilities: LABEL_FOLDERS,
  },
  newsblur: {
    ...FEED_SYNC,
    name: 'NewsBlur',
    credentialFields: SELF_HOSTED_LOGIN,
    defaultServerUrl: 'https://www.newsblur.com',
    markBatchSize: 100,
    minPullIntervalSeconds: 60,
    capabilities: { ...FLAT_FOLDERS, nestFolder: true },
  },
  theoldreader: {
    ...FEED_SYNC,
    name: 'The Old Reader',
    credentialFields: HOSTED_LOGIN,
    capabilities: LABEL_FOLDERS,
  },
  bazqux: { ...FEED_SYNC, name: 'BazQux', credentialFields: HOSTED_LOGIN, capabilities: LABEL_FOLDERS },
  freshrss: {
    ...FEED_SYNC,
    name: 'FreshRSS',
    credentialFields: SELF_HOSTED_LOGIN,
    capabilities: LABEL_FOLDERS,
  },
  miniflux: {
    ...FEED_SYNC,
    name: 'Miniflux',
    credentialFields: ['serverUrl', 'apiToken'],
    capabilities: FLAT_FOLDERS,
  },
  ttrss: {
    ...FEED_SYNC,
    name: 'Tiny Tiny RSS',
    credentialFields: SELF_HOSTED_LOGIN,
    capabilities: { ...READ_ONLY_TREE, subscribe: true },
  },
  nextcloud: {
    ...FEED_SYNC,
    name: 'Nextcloud News',
    credentialFields: SELF_HOSTED_LOGIN,
    capabilities: FLAT_FOLDERS,
  },
  instapaper: { ...READ_LATER, name: 'Instapaper', credentialFields: ['apiToken'], oauth: 'operatorClient' },
  wallabag: {
    ...READ_LATER,
    name: 'wallabag',
    credentialFields: [...SELF_HOSTED_LOGIN, 'clientId', 'clientSecret'],
  },
  readeck: {
    ...READ_LATER,
    name: 'Readeck',
    credentialFields: ['serverUrl', 'apiToken'],
    oauth: 'dynamicClient',
  },
};

import type { Source } from './scope';

/** Identifies a source in route parameters and stored preferences, such as `all` or `feed:12`. */
export function getSourceKey(source: Source): string {
  if ('id' in source) return `${source.kind}:${source.id}`;
  return source.kind === 'hotDomain' ? `hotDomain:${source.domain}` : source.kind;
}

/** Returns `null` if `key` is malformed. */
export function parseSourceKey(key: string): Source | null {
  const [kind, value = ''] = key.split(':');
  switch (kind) {
    case 'all':
    case 'mustRead':
    case 'highFrequency':
    case 'lowFrequency':
      return { kind };
    case 'account':
    case 'folder':
    case 'feed':
      return /^\d{1,15}$/.test(value) ? { kind, id: Number(value) } : null;
    case 'hotDomain':
      return value === '' ? null : { kind, domain: value };
    default:
      return null;
  }
}

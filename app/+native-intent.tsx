import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { resolveInboundLink } from '@/domain/inboundLinks';

/** A browser shares the page's title beside its URL, so URL payloads come first. */
function takeSharedText(): string {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  const urlPayload = payloads.find((payload) => payload.shareType === 'url');
  return urlPayload?.value ?? payloads.map((payload) => payload.value).join('\n');
}

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return resolveInboundLink({ url: path, isInitial: initial, takeSharedText });
}

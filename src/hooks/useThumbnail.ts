import { useEffect, useState } from 'react';
import { findThumbnailUri, getFallbackUri, resolveThumbnailUri } from '@/services/thumbnails/thumbnailCache';
import { useNetworkStore } from '@/stores/networkStore';
import { useRuntime } from './useRuntime';

interface ThumbnailSource {
  /** `undefined` while it is being resolved; `null` if there is no image to show. */
  uri: string | null | undefined;
  reportLoadError(): void;
}

export function useThumbnail(imageUrl: string): ThumbnailSource {
  const { api } = useRuntime();
  const isOnline = useNetworkStore((state) => state.isOnline);
  // The key invalidates the result when the row is recycled or the network returns.
  const key = `${isOnline} ${imageUrl}`;
  const [result, setResult] = useState<{ key: string; uri: string | null }>();
  const uri = result?.key === key ? result.uri : findThumbnailUri(api, imageUrl);

  useEffect(() => {
    if (uri !== undefined) return;
    let isCurrent = true;
    void resolveThumbnailUri(api, imageUrl).then((resolvedUri) => {
      if (isCurrent) setResult({ key, uri: resolvedUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [api, imageUrl, key, uri]);

  return {
    uri,
    reportLoadError: () => setResult({ key, uri: uri === imageUrl ? null : getFallbackUri(imageUrl) }),
  };
}

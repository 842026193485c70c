import { useMemo } from 'react';

import { usePlatform } from '../context/PlatformContext';

interface MediaUrlResolver {
  (url: string): string;
  (url: string | null | undefined): string | null;
}

function createMediaUrlResolver(apiUrl: string): MediaUrlResolver {
  function resolveMediaUrl(url: string): string;
  function resolveMediaUrl(url: string | null | undefined): string | null;
  function resolveMediaUrl(url: string | null | undefined): string | null {
    return url?.startsWith('/') ? `${apiUrl}${url}` : (url ?? null);
  }
  return resolveMediaUrl;
}

/** Returns a function that makes the API's relative media URLs absolute. */
export function useMediaUrlResolver(): MediaUrlResolver {
  const { apiUrl } = usePlatform();
  return useMemo(() => createMediaUrlResolver(apiUrl), [apiUrl]);
}

import { useEffect, useState } from 'react';

import { apiUrl } from '../config';

/** Polls a JSON endpoint of the dev API. Returns null without a `path` and after a failure. */
export function usePolledResponse<Body>(path: string | null, intervalMs: number): Body | null {
  const [result, setResult] = useState<{ path: string; body: Body | null } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isActive = true;
    const fetchBody = async (): Promise<void> => {
      const body = await fetch(apiUrl + path)
        .then((response) => (response.ok ? (response.json() as Promise<Body>) : null))
        .catch(() => null);
      if (isActive) setResult({ path, body });
    };
    void fetchBody();
    const timer = setInterval(fetchBody, intervalMs);
    return () => {
      isActive = false;
      clearInterval(timer);
    };
  }, [path, intervalMs]);

  return result?.path === path ? result.body : null;
}

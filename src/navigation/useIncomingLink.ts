import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

export interface IncomingLink {
  url: string | null;
  clearUrl: () => void;
}

/** Holds the latest link that opened the app until it is cleared, so that it survives sign-in. */
export function useIncomingLink(): IncomingLink {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then((initialUrl) => {
      if (initialUrl) setUrl(initialUrl);
    });
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  const clearUrl = useCallback(() => setUrl(null), []);
  return { url, clearUrl };
}

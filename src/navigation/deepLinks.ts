import { getStateFromPath } from '@react-navigation/native';

import type { ScreenDefinitions } from './screenDefinition';

const URL_SCHEME = 'stoopsweep://';

/** The app's scheme, or the origin of a universal link. */
const PREFIX_PATTERN = new RegExp(`^(${URL_SCHEME}|https?://[^/]+/)`, 'i');

interface DeepLinkTarget {
  name: string;
  params?: object;
}

/** Returns the route that `url` names, or null. The query string never becomes route params. */
export function parseDeepLink(url: string, screens: ScreenDefinitions): DeepLinkTarget | null {
  if (!PREFIX_PATTERN.test(url)) return null;

  const pathPatterns: Record<string, string> = Object.fromEntries(
    Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
  );
  const path = url.replace(PREFIX_PATTERN, '').replace(/[?#].*$/, '');
  try {
    // Without the wildcard, an unmatched path would be read as a route name.
    const state = getStateFromPath(path, { screens: { ...pathPatterns, Unmatched: '*' } });
    const route = state?.routes[0];
    return route && route.name in pathPatterns ? { name: route.name, params: route.params } : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

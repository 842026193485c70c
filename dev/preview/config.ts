import type { PreviewConfig } from './previewTypes';

const DEFAULT_API_PORT = '8000';
const API_PORT_KEY = 'preview.apiPort';

export const previewConfig: PreviewConfig = window.stoopsweepPreviewConfig ?? {};

function resolveApiUrl(): string {
  if (previewConfig.apiUrl) return previewConfig.apiUrl;

  // Navigation rewrites the URL, so `?apiPort=` is kept for reloads and for the phone frame.
  const requestedPort = new URLSearchParams(location.search).get('apiPort');
  if (requestedPort && /^\d+$/.test(requestedPort)) {
    sessionStorage.setItem(API_PORT_KEY, requestedPort);
  }
  const port = sessionStorage.getItem(API_PORT_KEY);

  // An export would inline the variable, and Metro's transform cache is not keyed on its value.
  if (__DEV__ && !port && process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  return `http://127.0.0.1:${port ?? DEFAULT_API_PORT}`;
}

export const apiUrl: string = resolveApiUrl();

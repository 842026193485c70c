import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { drawCameraScene } from '../../dev/preview/adapters/cameraScene';
import type { SignInResult } from '../../src/api/generated/endpoints';
import { API_URL } from './addresses';

/** Calls the real API, to arrange a test's data. A response other than 2xx throws. */
export async function callApi<Response = void>(
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  { token, body }: { token?: string; body?: object } = {},
): Promise<Response> {
  const [method, path] = route.split(' ');
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Response);
}

export interface Account extends SignInResult {
  callApi<Response = void>(route: Parameters<typeof callApi>[0], body?: object): Promise<Response>;
}

export async function signInAccount(identifier: string): Promise<Account> {
  const { token, user } = await callApi<SignInResult>('POST /dev/tokens', { body: { identifier } });
  return { token, user, callApi: (route, body) => callApi(route, { token, body }) };
}

export async function fetchSignInCode(identifier: string): Promise<string> {
  const query = new URLSearchParams({ identifier });
  return (await callApi<{ code: string }>(`GET /dev/sign-in-code?${query}`)).code;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Uploads the simulated camera's picture and returns its URL. */
export async function uploadPhoto(account: Account): Promise<string> {
  const image = sharp(Buffer.from(drawCameraScene())).resize({ width: 640 });
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('file', new Blob([new Uint8Array(await image.jpeg().toBuffer())]), 'photo.jpg');
  return (await account.callApi<{ url: string }>('POST /media', form)).url;
}

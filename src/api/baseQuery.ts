import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosResponse } from 'axios';
import * as z from 'zod';

import type { Platform } from '../platform/types';
import { tokenRejected } from '../store/sessionActions';
import { errorBodySchema, type ApiError, type ClientErrorCode } from './apiError';
import { getResponseSchema } from './responseSchemas';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

/** Endpoints whose body can be large: a photo, or a route of 20,000 points. */
const UPLOAD_ENDPOINTS = ['uploadMedia', 'createContribution'];

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

type ApiResult = { data: unknown } | { error: ApiError };

/** Declared structurally, because the store's own type is derived from the API's. */
interface StateWithToken {
  session: { token: string | null };
}

function buildClientError(
  code: ClientErrorCode,
  status: number | null,
  message: string,
): ApiResult {
  return { error: { code, status, message } };
}

function parseErrorResponse({ status, data }: AxiosResponse<unknown>): ApiResult {
  const body = errorBodySchema.safeParse(data);
  return body.success
    ? { error: { ...body.data, status } }
    : buildClientError('invalid_response', status, `HTTP ${status} without an API error body`);
}

function parseSuccessResponse(
  { status, data }: AxiosResponse<unknown>,
  endpoint: string,
): ApiResult {
  const schema = getResponseSchema(endpoint) ?? z.unknown();
  const body = schema.safeParse(status === 204 ? undefined : data);
  return body.success
    ? { data: body.data ?? null }
    : buildClientError('invalid_response', status, `${endpoint}: ${z.prettifyError(body.error)}`);
}

/** Sends a request with the session's token and validates the response against its schema. */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const { platform } = api.extra as { platform: Platform };
  const getToken = (): string | null => (api.getState() as StateWithToken).session.token;
  const token = getToken();

  let response: AxiosResponse<unknown>;
  try {
    response = await axios.request({
      baseURL: platform.apiUrl,
      url: request.url,
      method: request.method,
      params: request.params,
      // Repeats the key of an array parameter (`kind=a&kind=b`), as FastAPI expects.
      paramsSerializer: { indexes: null },
      data: request.body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: UPLOAD_ENDPOINTS.includes(api.endpoint) ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      signal: api.signal,
      validateStatus: null,
    });
  } catch (error) {
    const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    return buildClientError(isTimeout ? 'timeout' : 'network_error', null, String(error));
  }

  if (response.status < 300) {
    return parseSuccessResponse(response, api.endpoint);
  }
  // A 401 from a proxy, or for a token that has since been replaced, must not end the session.
  const errorBody = errorBodySchema.safeParse(response.data).data;
  if (response.status === 401 && errorBody && token !== null && token === getToken()) {
    api.dispatch(tokenRejected({ code: errorBody.code }));
  }
  return parseErrorResponse(response);
};

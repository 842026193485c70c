import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

interface FakeRequest {
  /** Values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** A handler returns this in place of a body to choose the status. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

type Handler = (request: FakeRequest) => unknown;

export type FakeApi = ReturnType<typeof createFakeApi>;

function matchRequest(route: string, config: InternalAxiosRequestConfig): FakeRequest | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method?.toUpperCase()} ${config.url}`);
  if (!match) return null;
  return {
    params: { ...match.groups },
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
}

/**
 * An axios adapter that answers routes such as `GET /events/:id`. The handler registered last wins,
 * and a route without a handler answers 404.
 */
export function createFakeApi() {
  const handlers: { route: string; handler: Handler }[] = [];
  const requestConfigs: InternalAxiosRequestConfig[] = [];

  async function buildResponse(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    for (const { route, handler } of handlers) {
      const request = matchRequest(route, config);
      if (!request) continue;
      const result = await handler(request);
      if (result instanceof FakeResponse) return result;
      return result == null ? new FakeResponse(204, '') : new FakeResponse(200, result);
    }
    return new FakeResponse(404, { code: 'not_found', message: `No handler for ${config.url}` });
  }

  const adapter: AxiosAdapter = async (config) => {
    requestConfigs.push(config);
    const { status, body } = await buildResponse(config);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, statusText: '', data, headers: {}, config };
  };

  /** `response` is a body, or a function that returns one. Without a body the status is 204. */
  function on(route: string, response?: Handler | object | string | null): void {
    const handler = typeof response === 'function' ? (response as Handler) : () => response;
    handlers.unshift({ route, handler });
  }

  return {
    adapter,
    on,
    /** Registers a handler that every other handler overrides. */
    onDefault(route: string, handler: Handler): void {
      handlers.push({ route, handler });
    },
    onError(route: string, status: number, code: string, details: object = {}): void {
      on(route, new FakeResponse(status, { code, message: `Refused with ${code}`, ...details }));
    },
    onNetworkError(route: string): void {
      on(route, () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));
    },
    getRequests(route: string): FakeRequest[] {
      return requestConfigs.flatMap((config) => matchRequest(route, config) ?? []);
    },
  };
}

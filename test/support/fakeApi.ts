import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export type RecordedRequest = {
  /** The method and path, such as "GET /teams/1". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
};

export type FakeResponse = { status?: number; body?: unknown } | 'networkError';
type RouteHandler = (request: RecordedRequest) => FakeResponse | Promise<FakeResponse>;
export type FakeRoutes = Record<string, FakeResponse | RouteHandler>;

const NOT_FOUND = { status: 404, body: { errorCode: 'not_found', message: 'Not found.' } };

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
}

/** An axios adapter that responds from `routes`, read at request time, and records each request. */
export function createFakeApi(routes: FakeRoutes) {
  const requests: RecordedRequest[] = [];

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = recordRequest(config);
    requests.push(request);
    const route = routes[request.route] ?? NOT_FOUND;
    const result = typeof route === 'function' ? await route(request) : route;
    if (result === 'networkError') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const { status = 200, body } = result;
    const response = { status, statusText: '', headers: {}, config, data: body };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  return { httpAdapter, requests };
}

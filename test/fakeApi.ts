import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'https://api.example';

export interface FakeRequest {
  route: string;
  body: unknown;
  authorization: string | undefined;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export const failWithNetworkError: Handler = () =>
  Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
export const failWithTimeout: Handler = () => Promise.reject(new AxiosError('Timeout', 'ETIMEDOUT'));

export function createErrorResponse(
  status: number,
  code: string,
  fields?: Record<string, string>,
): FakeResponse {
  return { status, body: { code, message: code, fields } };
}

/**
 * Replaces the network under axios. `routes` maps a route such as `GET /me` to a response or a handler,
 * and can be changed during a test. Any other route answers 404.
 */
export function createFakeApi(routes: Record<string, FakeResponse | Handler> = {}) {
  const requests: FakeRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${new URL(axios.getUri(config)).pathname}`,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization?.toString(),
    };
    requests.push(request);
    const answer = routes[request.route] ?? createErrorResponse(404, 'not_found');
    const { status = 200, body } = typeof answer === 'function' ? await answer(request) : answer;
    const response = { status, statusText: '', headers: {}, config, data: body };
    if (status >= 400) throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  return { routes, getRequests: (route: string) => requests.filter((request) => request.route === route) };
}

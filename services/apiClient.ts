import { create, isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';

import { createApiError, hasErrorStatus } from './apiError';
import { expireSession, type SessionStore } from './sessionStore';
import type { Services } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
/** For uploads and downloads, which are slow on a venue's network. */
export const FILE_TRANSFER_TIMEOUT_MS = 60_000;

/** A captive portal responds to any request with 200 and a page, which axios leaves a string. */
function isForeignResponse({ status, data, config }: AxiosResponse): boolean {
  const expectsJson = (config.responseType ?? 'json') === 'json';
  const isEmptyResponse = data === '' && status !== 200;
  return expectsJson && typeof data === 'string' && !isEmptyResponse;
}

/** Creates the app's HTTP client. It sends the session's token and rejects only with ApiError. */
export function createApiClient(services: Services, sessionStore: SessionStore): AxiosInstance {
  const api = create({
    baseURL: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads an array from a repeated key, not from key[].
    paramsSerializer: { indexes: null },
    ...(services.httpAdapter && { adapter: services.httpAdapter }),
  });

  api.interceptors.request.use((config) => {
    const { token } = sessionStore.getState();
    if (token && !config.headers.Authorization) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  api.interceptors.response.use(
    (response) => {
      if (isForeignResponse(response)) throw createApiError(response);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const apiError = createApiError(error.response);
      // A late 401 for an earlier token must not end the session that replaced it.
      const usedCurrentToken =
        error.config?.headers.Authorization === `Bearer ${sessionStore.getState().token}`;
      if (hasErrorStatus(apiError, 401) && usedCurrentToken) expireSession(sessionStore);
      throw apiError;
    },
  );

  return api;
}

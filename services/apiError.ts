import type { AxiosResponse } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  errorCode: z.string(),
  message: z.string(),
  field: z.string().nullish(),
});

const NETWORK_MESSAGE = "Can't reach Tallyhoop. Check your connection and try again.";
const FOREIGN_MESSAGE = "Tallyhoop isn't answering. If this Wi-Fi needs a login, open it first.";
const TOO_LARGE_MESSAGE = 'That is too large to send.';
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

type ApiErrorDetails = {
  /**
   * api: the API refused the request. network: no response arrived, so the outcome is unknown.
   * foreign: something else responded, such as a proxy or a captive portal.
   */
  kind: 'api' | 'network' | 'foreign';
  message: string;
  status?: number;
  errorCode?: string;
  field?: string | null;
};

/** The only error that the API client rejects with. `message` is written for the user. */
export class ApiError extends Error {
  readonly kind: ApiErrorDetails['kind'];
  readonly status: number | null;
  readonly errorCode: string | null;
  readonly field: string | null;

  constructor({ kind, message, status, errorCode, field }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status ?? null;
    this.errorCode = errorCode ?? null;
    this.field = field ?? null;
  }
}

function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

export function createApiError(response: AxiosResponse | undefined): ApiError {
  if (!response) return new ApiError({ kind: 'network', message: NETWORK_MESSAGE });

  const { status } = response;
  const body = errorBodySchema.safeParse(decodeBody(response.data));
  if (body.success) return new ApiError({ kind: 'api', status, ...body.data });

  // A proxy's body size limit responds in plain text before the request reaches the API.
  const message = status === 413 ? TOO_LARGE_MESSAGE : FOREIGN_MESSAGE;
  return new ApiError({ kind: 'foreign', status, message });
}

/** Whether the API itself, not a proxy, responded with `status`. */
export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.kind === 'api' && error.status === status;
}

/** Whether the record does not exist. The API answers 422 for a malformed id in the path. */
export function isNotFound(error: unknown): boolean {
  const hasMalformedId = error instanceof ApiError && Boolean(error.field?.endsWith('_id'));
  return hasErrorStatus(error, 404) || (hasErrorStatus(error, 422) && hasMalformedId);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : FALLBACK_MESSAGE;
}

/** Whether the record is gone or forbidden, in which case a cached copy must not be used. */
export function isAccessRefused(error: unknown): boolean {
  return hasErrorStatus(error, 403) || hasErrorStatus(error, 404);
}

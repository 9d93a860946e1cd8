// The one way the app talks to the server: the token, the timeout and the typed error live here.
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { codeForStatus, errorBodySchema } from '../contract/errors';
import { ApiError } from './ApiError';

/** Counted only while no bytes move, so a large body on a weak link is never cut off. */
export const STALL_TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'responseType'> {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** For uploads, whose bytes count as sent while they still wait in the system's buffer. */
  stallTimeoutMs?: number;
  /** Called with the share of the body sent so far, from 0 to 1. */
  onSendProgress?: (fraction: number) => void;
}

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts this token. */
  onExpired: () => void;
}

export interface Api {
  readonly baseUrl: string;
  setCredentials(credentials: Credentials | null): void;
  /** Resolves for 2xx and 304, and rejects with an ApiError otherwise. */
  send<Body = unknown>(request: ApiRequest): Promise<AxiosResponse<Body>>;
  json<Schema extends z.ZodType>(schema: Schema, request: ApiRequest): Promise<z.output<Schema>>;
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  // A link that drops in mid-body leaves a good status behind.
  if (!response || response.status < 400) return new ApiError('offline');
  const body = errorBodySchema.safeParse(response.data).data;
  return new ApiError(body?.code ?? codeForStatus(response.status), body?.message, response.status);
}

export function createApi(baseUrl: string): Api {
  const http = create({
    baseURL: baseUrl,
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
  });
  let credentials: Credentials | null = null;

  async function send<Body>({
    signal,
    onSendProgress,
    stallTimeoutMs = STALL_TIMEOUT_MS,
    ...request
  }: ApiRequest): Promise<AxiosResponse<Body>> {
    const sentWith = credentials;
    const attempt = new AbortController();
    const abort = (): void => attempt.abort();
    let stallTimer = setTimeout(abort, stallTimeoutMs);
    let settled = false;
    const noteProgress = (): void => {
      clearTimeout(stallTimer);
      if (!settled) stallTimer = setTimeout(abort, stallTimeoutMs);
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);

    try {
      return await http.request<Body>({
        ...request,
        headers: { ...(sentWith && { Authorization: `Bearer ${sentWith.token}` }), ...request.headers },
        signal: attempt.signal,
        onDownloadProgress: noteProgress,
        // An upload listener makes browsers send a preflight, so requests with no body go without.
        onUploadProgress:
          request.data === undefined
            ? undefined
            : ({ progress }) => {
                noteProgress();
                if (progress !== undefined) onSendProgress?.(progress);
              },
      });
    } catch (error) {
      if (signal?.aborted) throw new ApiError('cancelled');
      if (attempt.signal.aborted) throw new ApiError('timeout');
      const failure = toApiError(error);
      // A late refusal of an earlier token must not end the sign-in that replaced it.
      if (failure.code === 'unauthenticated' && sentWith === credentials) sentWith?.onExpired();
      throw failure;
    } finally {
      settled = true;
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    baseUrl,
    send,
    setCredentials(next) {
      credentials = next;
    },
    async json(schema, request) {
      const parsed = schema.safeParse((await send(request)).data);
      if (!parsed.success) throw new ApiError('bad_response');
      return parsed.data;
    },
  };
}

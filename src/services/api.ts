import createClient, { type Client } from 'openapi-fetch';

import type { AppConfig } from '@/config';
import { useCompanyClockStore } from '@/stores/companyClockStore';

import { ApiError, isSessionEnded, NetworkError } from './errors';
import type { ErrorResponse, paths } from './generated/api';

export type Api = Client<paths>;

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;
/** Operations that move whole files. */
const TRANSFER_PATH_PATTERN = /^\/(files|imports|exports)\b/;
const UTC_OFFSET_HEADER = 'Company-Utc-Offset-Minutes';
const CONTENT_TOO_LARGE = 413;
const BAD_GATEWAY = 502;

interface ApiOptions {
  token?: string;
  onSessionEnded?(error: ApiError): void;
}

async function readError(response: Response): Promise<ApiError> {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body: Partial<ErrorResponse> | null = isJson ? await response.json() : null;
  if (body?.code && body.params) return new ApiError(response.status, body as ErrorResponse);
  // A proxy answered. Only its size limit refuses the request itself; the rest is worth repeating.
  const status = response.status === CONTENT_TOO_LARGE ? CONTENT_TOO_LARGE : BAD_GATEWAY;
  const message = `The response with status=${response.status} has no ErrorResponse body`;
  return new ApiError(status, { code: 'internal_error', message, params: {} });
}

/** Pass each call's promise to `readData`. */
export function createApi(
  config: Pick<AppConfig, 'apiUrl' | 'fetch'>,
  { token, onSessionEnded }: ApiOptions = {},
): Api {
  const api = createClient<paths>({
    baseUrl: config.apiUrl,
    fetch: config.fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.use({
    onRequest({ request, schemaPath }) {
      const isTransfer = TRANSFER_PATH_PATTERN.test(schemaPath);
      const signal = AbortSignal.timeout(isTransfer ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
      return new Request(request, { signal });
    },
    // Returns nothing, because Expo's responses fail openapi-fetch's `instanceof Response` check.
    async onResponse({ response }) {
      const utcOffset = response.headers.get(UTC_OFFSET_HEADER);
      if (utcOffset && Number(utcOffset) !== useCompanyClockStore.getState().utcOffsetMinutes) {
        useCompanyClockStore.setState({ utcOffsetMinutes: Number(utcOffset) });
      }
      if (response.ok) return;
      const error = await readError(response);
      if (isSessionEnded(error)) onSessionEnded?.(error);
      throw error;
    },
  });
  return api;
}

/** On Android, Expo's fetch resolves with the bytes received so far when the connection drops. */
function assertCompleteBody(body: ArrayBuffer, headers: Headers): void {
  // The length of a compressed body says nothing about the decoded one.
  if (headers.has('Content-Encoding')) return;
  const contentLength = Number(headers.get('Content-Length'));
  if (body.byteLength < contentLength) {
    throw new Error(`byteLength=${body.byteLength} is below Content-Length=${contentLength}`);
  }
}

/** Resolves to the body of a successful call. Rejects with an `ApiError` or a `NetworkError`. */
export async function readData<Data>(
  call: Promise<{ data?: Data; response?: Response }>,
): Promise<Data> {
  try {
    const { data, response } = await call;
    if (data instanceof ArrayBuffer && response) assertCompleteBody(data, response.headers);
    // The middleware throws on every error status, so `data` is present.
    return data as Data;
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError({ cause: error });
  }
}

import { t } from '@/i18n';

import type { ErrorResponse } from './generated/api';

export type ErrorCode = ErrorResponse['code'];
export type Refusal = Pick<ErrorResponse, 'code' | 'params'>;

/** The server's error, or the same refusal from a check that the app repeats offline. */
export class ApiError extends Error implements Refusal {
  readonly code: ErrorCode;
  readonly params: Refusal['params'];

  constructor(
    readonly status: number,
    body: ErrorResponse,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.params = body.params;
  }
}

/** No connection, a timeout or an unreadable response. The server may have acted. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super('The request got no usable response', options);
    this.name = 'NetworkError';
  }
}

/** An action that is never queued was tried offline. */
export class OfflineError extends Error {
  constructor() {
    super('The operation requires a connection');
    this.name = 'OfflineError';
  }
}

export class StorageError extends Error {
  constructor(options?: ErrorOptions) {
    super('Writing to AsyncStorage failed', options);
    this.name = 'StorageError';
  }
}

export function createLocalRefusal(code: ErrorCode, params: Refusal['params'] = {}): ApiError {
  return new ApiError(422, { code, params, message: `A local check failed with code=${code}` });
}

export function isSessionEnded(error: unknown): error is ApiError {
  return error instanceof ApiError && ['invalid_token', 'employee_exited'].includes(error.code);
}

/** True when repeating the same request would get the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![408, 429].includes(error.status) &&
    !isSessionEnded(error)
  );
}

export function describeRefusal({ code, params }: Refusal): string {
  // A newer server can send a code that this release has no text for.
  return t(`errors.${code}`, { ...params, defaultValue: t('failures.unexpected') });
}

export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeRefusal(error);
  if (error instanceof NetworkError) return t('failures.unreachable');
  if (error instanceof OfflineError) return t('failures.needsConnection');
  if (error instanceof StorageError) return t('failures.storageFull');
  return t('failures.unexpected');
}

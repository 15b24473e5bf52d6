import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/services/generated/api';

import { getStack } from './stack';

export type Api = Client<paths>;

export function createApi(token?: string): Api {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: getStack().apiUrl, headers });
}

/** Returns the response's body, and throws if the server refused the request. */
export async function getData<T>(
  request: Promise<{ data?: T; error?: unknown; response: Response }>,
): Promise<T> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as T;
}

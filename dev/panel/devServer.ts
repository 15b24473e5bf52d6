import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePanelConfig, type PanelConfig } from './context';

export const REFRESH_INTERVAL_MS = 2_000;

export interface DemoLogin {
  email: string;
  fullName: string;
  role: 'manager' | 'employee';
  description: string;
}

export interface MailedCode {
  email: string;
  code: string;
  receivedAt: string;
}

export interface Signal {
  name: string;
  kind: 'point' | 'checkpoint';
  qrCode: string | null;
  nfcTagId: string | null;
  beaconUuid: string | null;
  lat: number | null;
  lng: number | null;
}

/** Uses the browser's own `fetch`, so that the panel keeps working in airplane mode. */
export async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (response.ok) return response;
  const body: { message?: string } = await response.json().catch(() => ({}));
  throw new Error(body.message ?? `Request to url=${url} got status=${response.status}`);
}

export async function callDevServer(
  { devServerUrl }: PanelConfig,
  path: string,
  init?: RequestInit,
): Promise<Response> {
  if (!devServerUrl) throw new Error('Set EXPO_PUBLIC_DEV_SERVER_URL or ?devServer=');
  return sendRequest(`${devServerUrl}${path}`, init);
}

export async function callDevServerAsUser(
  config: PanelConfig,
  method: 'GET' | 'POST',
  path: string,
): Promise<Response> {
  const token = await config.device.adapters.tokenStore.getToken();
  if (!token) throw new Error('Sign in first.');
  return callDevServer(config, path, { method, headers: { Authorization: `Bearer ${token}` } });
}

/** The points and checkpoints of the signed-in user's company. */
export function useSignals(): UseQueryResult<Signal[]> {
  const config = usePanelConfig();
  return useQuery({
    queryKey: ['signals'],
    queryFn: async () => (await callDevServerAsUser(config, 'GET', '/signals')).json(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

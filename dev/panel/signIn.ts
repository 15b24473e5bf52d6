import type { paths } from '@/services/generated/api';

import type { PanelConfig } from './context';
import { callDevServer, sendRequest, type DemoLogin, type MailedCode } from './devServer';

type VerifyResult = paths['/auth/verify']['post']['responses'][200]['content']['application/json'];

const MAIL_POLL_INTERVAL_MS = 200;
const MAIL_TIMEOUT_MS = 10_000;

function postJson(url: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return sendRequest(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function getLatestCode(config: PanelConfig, email: string): Promise<string | undefined> {
  const response = await callDevServer(config, `/codes?${new URLSearchParams({ email })}`);
  const codes: MailedCode[] = await response.json();
  return codes[0]?.code;
}

async function requestCode(config: PanelConfig, email: string): Promise<string> {
  const previousCode = await getLatestCode(config, email);
  await postJson(`${config.apiUrl}/auth/code`, { email });
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const code = await getLatestCode(config, email);
    if (code && code !== previousCode) return code;
    await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`No code arrived for email=${email} within ${MAIL_TIMEOUT_MS} ms`);
}

/** Signs in through the real API with a mailed code, and stores the token. */
export async function signIn(config: PanelConfig, { email, role }: DemoLogin): Promise<void> {
  const code = await requestCode(config, email);
  const response = await postJson(`${config.apiUrl}/auth/verify`, { email, code, role });
  const result: VerifyResult = await response.json();
  if (result.status !== 'signed_in') {
    throw new Error(`Sign-in of email=${email} got status=${result.status}`);
  }
  await config.device.adapters.tokenStore.setToken(result.token);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '@/config';
import { useSessionStore } from '@/stores/sessionStore';
import { computeDigest } from '@/utils/digest';

import { createApi, readData } from './api';
import { isSessionEnded, type ErrorCode } from './errors';
import type { Account, SignedIn } from './generated/api';
import { removePersistedQueries } from './queryCache';

type Session = Pick<SignedIn, 'token' | 'account'>;

/** The secure store holds only the token. Its account is stored beside it for offline starts. */
async function getAccountKey(token: string): Promise<string> {
  return `account:${await computeDigest(token)}`;
}

async function saveSession({ token, account }: Session): Promise<void> {
  useSessionStore.setState({ status: 'signedIn', token, account }, true);
  await AsyncStorage.setItem(await getAccountKey(token), JSON.stringify(account));
}

/** A late response to an earlier session must not affect the current one. */
export function isCurrentSession(token: string): boolean {
  const session = useSessionStore.getState();
  return session.status === 'signedIn' && session.token === token;
}

export async function updateAccount(session: Session): Promise<void> {
  if (isCurrentSession(session.token)) await saveSession(session);
}

export async function startSession(config: AppConfig, session: Session): Promise<void> {
  await config.device.tokenStore.setToken(session.token);
  await saveSession(session);
}

export async function restoreSession(config: AppConfig): Promise<void> {
  const token = await config.device.tokenStore.getToken();
  if (!token) {
    useSessionStore.setState({ status: 'signedOut' }, true);
    return;
  }
  try {
    const storedAccount = await AsyncStorage.getItem(await getAccountKey(token));
    if (storedAccount) {
      const account = JSON.parse(storedAccount) as Account;
      useSessionStore.setState({ status: 'signedIn', token, account }, true);
    } else {
      const account = await readData(createApi(config, { token }).GET('/auth/account'));
      await saveSession({ token, account });
    }
  } catch (error) {
    if (isSessionEnded(error)) {
      await config.device.tokenStore.clearToken();
      useSessionStore.setState({ status: 'signedOut', reason: error.code }, true);
    } else {
      useSessionStore.setState({ status: 'unavailable', error }, true);
    }
  }
}

/** Forgets the session of `token` and what it read. The account's outbox stays. */
export async function endSession(
  config: AppConfig,
  token: string,
  reason?: ErrorCode,
): Promise<void> {
  const session = useSessionStore.getState();
  if (session.status !== 'signedIn' || session.token !== token) return;
  useSessionStore.setState({ status: 'signedOut', reason }, true);
  // Started together, so that a store that fails does not leave the others' data behind.
  await Promise.all([
    config.device.tokenStore.clearToken(),
    getAccountKey(token).then((key) => AsyncStorage.removeItem(key)),
    removePersistedQueries(session.account.employeeId),
    config.device.fileStore.clearDownloads(),
  ]);
}

/** Works offline too: the phone then drops the only copy of the token, which is left to expire. */
export async function signOut(config: AppConfig, token: string): Promise<void> {
  try {
    await endSession(config, token);
  } finally {
    await Promise.allSettled([createApi(config, { token }).POST('/auth/sign-out')]);
  }
}

import type { AppConfig } from '@/config';
import { computeBackoffMs } from '@/utils/backoff';

import type { Collection, LiveAuthentication, LiveMessage, PushMessage } from './generated/api';

/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;
const BATCH_INTERVAL_MS = 1000;
const TOKEN_REFUSED_CLOSE_CODE = 1008;

type Changes = Collection[] | 'all';

/** Passes the first change on at once, and merges those that arrive during the refetch. */
function createBatcher(onChange: (changes: Changes) => Promise<void>): (changes: Changes) => void {
  let pending: Changes = [];
  let isRunning = false;

  async function drainChanges(): Promise<void> {
    isRunning = true;
    while (pending === 'all' || pending.length > 0) {
      const changes = pending;
      pending = [];
      await onChange(changes);
      await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
    }
    isRunning = false;
  }

  return (changes) => {
    pending =
      changes === 'all' || pending === 'all' ? 'all' : [...new Set([...pending, ...changes])];
    if (!isRunning) void drainChanges();
  };
}

/** Keeps a socket open until the returned function is called. */
export function connectLiveUpdates(
  config: Pick<AppConfig, 'apiUrl' | 'createWebSocket'>,
  token: string,
  onChange: (changes: Changes) => Promise<void>,
): () => void {
  const reportChanges = createBatcher(onChange);
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    timer = setTimeout(openSocket, computeBackoffMs(failureCount));
  }

  function resetSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function openSocket(): void {
    socket = config.createWebSocket(`${config.apiUrl.replace(/^http/, 'ws')}/live`);
    resetSilenceTimer();
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies LiveAuthentication));
    socket.onmessage = (event) => {
      resetSilenceTimer();
      const message = JSON.parse(event.data) as LiveMessage | PushMessage;
      if (!('collections' in message)) return;
      // Changes made while the socket was down are unknown.
      reportChanges(failureCount > 0 ? 'all' : message.collections);
      failureCount = 0;
    };
    socket.onclose = (event) => {
      // The refetch gets the 401 or 403 that ends the session.
      if (event.code === TOKEN_REFUSED_CLOSE_CODE) reportChanges(['account']);
      scheduleReconnect();
    };
  }

  openSocket();
  return closeSocket;
}

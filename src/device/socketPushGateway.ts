import type {
  LiveMessage,
  NotificationSummary,
  PushMessage,
  PushRegistration,
} from '@/services/generated/api';

import type { PushGateway } from './system';

export interface SocketPushGateway extends PushGateway {
  /** Pass each live-update socket through this as it is created. */
  attachSocket(socket: WebSocket): WebSocket;
  deliverMessage(notification: NotificationSummary): void;
}

/** Delivers over the live-update socket while the app is open, with no vendor. */
export function createSocketPushGateway(): SocketPushGateway {
  const handlers = new Set<(notification: NotificationSummary) => void>();
  let pushToken: string | null = null;

  function deliverMessage(notification: NotificationSummary): void {
    handlers.forEach((handler) => handler(notification));
  }

  return {
    deliverMessage,
    register(token) {
      pushToken = token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    attachSocket(socket) {
      let isRegistered = false;
      // The server sends only to an authenticated socket, so its first message allows registering.
      socket.addEventListener('message', (event) => {
        const message = JSON.parse(event.data) as LiveMessage | PushMessage;
        if ('notification' in message) deliverMessage(message.notification);
        if (isRegistered || !pushToken) return;
        isRegistered = true;
        socket.send(JSON.stringify({ pushToken } satisfies PushRegistration));
      });
      return socket;
    },
  };
}

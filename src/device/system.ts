import type { NotificationSummary } from '@/services/generated/api';

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'warning' | 'error'): void;
}

export interface CrashReporter {
  /** Never throws: a report that cannot be delivered is dropped. */
  recordError(error: unknown): void;
}

export interface PushGateway {
  /** Makes this phone reachable under `token`, which the server keeps until sign-out. */
  register(token: string): void;
  /** Returns the unsubscriber. */
  onMessage(handler: (notification: NotificationSummary) => void): () => void;
}

import { create } from 'zustand';

import type { ErrorCode } from '@/services/errors';
import type { Account } from '@/services/generated/api';

export type SessionState =
  | { status: 'restoring' }
  /** A token is stored, but its account is not, and the server could not be asked. */
  | { status: 'unavailable'; error: unknown }
  | { status: 'signedOut'; reason?: ErrorCode }
  | { status: 'signedIn'; token: string; account: Account };

/** Changed only by `services/session.ts`. */
export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

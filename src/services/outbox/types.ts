import type { QueryClient } from '@tanstack/react-query';

import type { FileStore, LocalFile } from '@/device';

import type { Api } from '../api';
import type { Refusal } from '../errors';
import type { Collection } from '../generated/api';

export const OUTBOX_FORMAT_VERSION = 1;

export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

/** How lists show an entry. It outlives the payload. */
export interface EntryLabel {
  title: string;
  detail?: string;
}

export interface OutboxEntry<Payload = unknown> {
  version: typeof OUTBOX_FORMAT_VERSION;
  id: string;
  /** The position in the order of sending. */
  sequence: number;
  kind: string;
  label: EntryLabel;
  /** Null once synced. */
  payload: Payload;
  state: SyncState;
  createdAt: string;
  syncedAt?: string;
  refusal?: Refusal;
}

export interface SendContext {
  api: Api;
  fileStore: FileStore;
  /** False only for the attempt that the user is waiting for. */
  isQueued: boolean;
}

/** A write that can wait for a connection. `send` must be safe to repeat. */
export interface OutboxOperation<Payload = unknown, Result = unknown> {
  /** Stored on the phone with the payload, so neither may change without a migration. */
  kind: string;
  /** The collections to refetch after it is sent. */
  collections: Collection[];
  /** Entries that share a key are sent in order. Name the record and those it refers to. */
  getOrderingKeys(payload: Payload): (string | null | undefined)[];
  send(payload: Payload, context: SendContext): Promise<Result>;
  /** Files from `FileStore.persistFile`, deleted when the entry is synced or discarded. */
  getAttachments?(payload: Payload): LocalFile[];
  /** Writes the result into persisted queries, in case the connection drops before a refetch. */
  updateCache?(result: Result, queryClient: QueryClient): void;
}

export type SubmitOutcome<Result = unknown> = { isSent: true; result: Result } | { isSent: false };

import { randomUUID } from 'expo-crypto';

import { getNow } from '@/utils/dates';

import { isRefusal, isSessionEnded, type ApiError } from '../errors';
import { Backoffs } from './Backoffs';
import { OutboxStorage } from './OutboxStorage';
import {
  OUTBOX_FORMAT_VERSION,
  type EntryLabel,
  type OutboxEntry,
  type OutboxOperation,
  type SendContext,
  type SubmitOutcome,
} from './types';

const SYNCED_RETENTION_MS = 7 * 24 * 60 * 60_000;

export interface OutboxOptions extends Omit<SendContext, 'isQueued'> {
  accountId: string;
  operations: readonly OutboxOperation[];
  isOnline(): boolean;
  /** `isBatchEnd` is false while the next entry to be sent is of the same kind. */
  onSent(operation: OutboxOperation, result: unknown, isBatchEnd: boolean): void;
  /** Called for a refusal that no form is waiting for. */
  onFailed(entry: OutboxEntry, error: ApiError): void;
}

function isExpired({ syncedAt }: OutboxEntry): boolean {
  return syncedAt !== undefined && Date.now() - Date.parse(syncedAt) > SYNCED_RETENTION_MS;
}

/** Stores each write before sending it, and repeats it until the server accepts or refuses it. */
export class Outbox {
  readonly storage: OutboxStorage;
  private readonly backoffs = new Backoffs();
  private readonly inFlightIds = new Set<string>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isRunning = false;
  private isDraining = false;

  constructor(private readonly options: OutboxOptions) {
    this.storage = new OutboxStorage(options.accountId);
  }

  async start(): Promise<void> {
    this.isRunning = true;
    await this.storage.loadEntries();
    void this.drainEntries();
    for (const { id } of this.storage.entries.filter(isExpired)) {
      // Checked again, because `enqueueEntry` can give the id a new payload meanwhile.
      await this.storage.changeEntry(id, (entry) => (entry && isExpired(entry) ? null : entry));
    }
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** For forms and punches: waits for the server when it can. A refusal rejects and keeps no entry. */
  async submitEntry<Payload, Result>(
    operation: OutboxOperation<Payload, Result>,
    payload: Payload,
    label: EntryLabel,
  ): Promise<SubmitOutcome<Result>> {
    const id = randomUUID();
    // Reserved, so that the background loop leaves the first attempt to this call.
    this.inFlightIds.add(id);
    try {
      const entry = await this.storeEntry(id, operation, payload, label);
      if (!this.canSend() || this.isBlocked(entry)) {
        this.backoffs.clear();
        return { isSent: false };
      }
      return await this.sendEntry(entry, operation, { isQueued: false });
    } catch (error) {
      if (isRefusal(error)) await this.storage.changeEntry(id, () => null);
      throw error;
    } finally {
      this.inFlightIds.delete(id);
      void this.drainEntries();
    }
  }

  /** For records saved locally first: resolves once stored. The same `id` replaces the payload. */
  async enqueueEntry<Payload>(
    id: string,
    operation: OutboxOperation<Payload>,
    payload: Payload,
    label: EntryLabel,
  ): Promise<void> {
    await this.storeEntry(id, operation, payload, label);
    void this.drainEntries();
  }

  /** Sends without waiting for any backoff, as when the connection returns. */
  flushEntries(): Promise<void> {
    this.backoffs.clear();
    return this.drainEntries();
  }

  async retryEntry(id: string): Promise<void> {
    await this.storage.changeEntry(id, (entry) =>
      entry?.state === 'failed' ? { ...entry, state: 'local', refusal: undefined } : entry,
    );
    await this.flushEntries();
  }

  async discardEntry({ id, kind, payload }: OutboxEntry): Promise<void> {
    await this.storage.changeEntry(id, () => null);
    if (payload !== null) await this.deleteAttachments(this.findOperation(kind), payload);
    void this.drainEntries();
  }

  private storeEntry(
    id: string,
    { kind }: OutboxOperation,
    payload: unknown,
    label: EntryLabel,
  ): Promise<OutboxEntry> {
    return this.storage.changeEntry(id, (current) => ({
      version: OUTBOX_FORMAT_VERSION,
      id,
      sequence: current?.sequence ?? (this.storage.entries.at(-1)?.sequence ?? 0) + 1,
      createdAt: current?.createdAt ?? getNow(),
      state: 'local',
      kind,
      label,
      payload,
    }));
  }

  private canSend(): boolean {
    return this.isRunning && this.options.isOnline();
  }

  private findOperation(kind: string): OutboxOperation | undefined {
    return this.options.operations.find((operation) => operation.kind === kind);
  }

  private getOrderingKeys({ kind, payload }: OutboxEntry): unknown[] {
    return this.findOperation(kind)?.getOrderingKeys(payload).filter(Boolean) ?? [];
  }

  /** A failed entry blocks nothing. */
  private isBlocked(entry: OutboxEntry): boolean {
    const keys = this.getOrderingKeys(entry);
    return this.storage.entries.some(
      (earlier) =>
        earlier.sequence < entry.sequence &&
        (earlier.state === 'local' || earlier.state === 'syncing') &&
        this.getOrderingKeys(earlier).some((key) => keys.includes(key)),
    );
  }

  private findDueEntry(nowMs: number): [OutboxEntry, OutboxOperation] | undefined {
    for (const entry of this.storage.entries) {
      if (entry.state !== 'local' || this.inFlightIds.has(entry.id)) continue;
      const operation = this.findOperation(entry.kind);
      const isDue = this.backoffs.isDue(entry.id, nowMs);
      if (operation && isDue && !this.isBlocked(entry)) return [entry, operation];
    }
    return undefined;
  }

  private async drainEntries(): Promise<void> {
    if (this.isDraining) return;
    this.isDraining = true;
    let nowMs = Date.now();
    while (this.canSend()) {
      const due = this.findDueEntry(nowMs);
      if (!due) break;
      const [entry, operation] = due;
      try {
        await this.sendEntry(entry, operation, { isQueued: true });
      } catch (error) {
        // If this write fails too, the entry is tried again after its backoff.
        if (isRefusal(error)) await Promise.allSettled([this.markFailed(entry, error)]);
      }
      nowMs = Date.now();
    }
    this.isDraining = false;
    // With a later reading of the clock, a backoff could be neither due above nor scheduled here.
    this.scheduleRetry(nowMs);
  }

  private scheduleRetry(checkedAtMs: number): void {
    clearTimeout(this.retryTimer);
    const delayMs = this.backoffs.getNextDelayMs(checkedAtMs);
    if (this.isRunning && delayMs !== null) {
      this.retryTimer = setTimeout(() => void this.drainEntries(), delayMs);
    }
  }

  /** Rejects only with a refusal. After any other failure the entry stays `local`. */
  private async sendEntry<Result>(
    entry: OutboxEntry,
    operation: OutboxOperation<unknown, Result>,
    { isQueued }: Pick<SendContext, 'isQueued'>,
  ): Promise<SubmitOutcome<Result>> {
    const { api, fileStore } = this.options;
    this.storage.setSyncing(entry.id, true);
    try {
      const result = await operation.send(entry.payload, { api, fileStore, isQueued });
      const isBatchEnd = !isQueued || this.findDueEntry(Date.now())?.[1] !== operation;
      this.options.onSent(operation, result, isBatchEnd);
      await this.markSynced(entry, operation);
      this.backoffs.recordSuccess(entry.id);
      return { isSent: true, result };
    } catch (error) {
      this.backoffs.recordFailure(entry.id);
      if (isSessionEnded(error)) this.stop();
      if (isRefusal(error)) throw error;
      return { isSent: false };
    } finally {
      this.storage.setSyncing(entry.id, false);
    }
  }

  /**
   * Applies `changes` unless the entry was replaced or discarded during the attempt, or another
   * session may own the storage by now. Resolves to whether it did.
   */
  private async settleEntry(sent: OutboxEntry, changes: Partial<OutboxEntry>): Promise<boolean> {
    const settled = await this.storage.changeEntry(sent.id, (current) =>
      this.isRunning && current && current.payload === sent.payload
        ? { ...current, ...changes }
        : current,
    );
    return settled?.state === changes.state;
  }

  private async markSynced(entry: OutboxEntry, operation: OutboxOperation): Promise<void> {
    if (await this.settleEntry(entry, { state: 'synced', payload: null, syncedAt: getNow() })) {
      await this.deleteAttachments(operation, entry.payload);
    }
  }

  private async markFailed(entry: OutboxEntry, error: ApiError): Promise<void> {
    const refusal = { code: error.code, params: error.params };
    if (await this.settleEntry(entry, { state: 'failed', refusal }))
      this.options.onFailed(entry, error);
  }

  private async deleteAttachments(
    operation: OutboxOperation | undefined,
    payload: unknown,
  ): Promise<void> {
    const attachments = operation?.getAttachments?.(payload) ?? [];
    await Promise.allSettled(attachments.map((file) => this.options.fileStore.deleteFile(file)));
  }
}

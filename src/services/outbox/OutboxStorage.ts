import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { StorageError } from '../errors';
import { OUTBOX_FORMAT_VERSION, type OutboxEntry } from './types';

/** One account's entries: one AsyncStorage key each, mirrored in `store` in sending order. */
export class OutboxStorage {
  readonly store = createStore(() => ({ entries: [] as OutboxEntry[] }));
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(accountId: string) {
    this.keyPrefix = `outbox:${accountId}:`;
  }

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** An entry in another format stays in storage for the release that can read it. */
  loadEntries(): Promise<void> {
    return this.runExclusively(async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
        key.startsWith(this.keyPrefix),
      );
      const entries = (await AsyncStorage.multiGet(keys))
        .flatMap(([, json]) => (json ? [JSON.parse(json) as OutboxEntry] : []))
        .filter((entry) => entry.version === OUTBOX_FORMAT_VERSION)
        .sort((first, second) => first.sequence - second.sequence);
      this.store.setState({ entries });
    });
  }

  /**
   * Stores what `change` makes of the current entry, and null deletes it. Changes run one at a
   * time, so a finishing upload never overwrites a newer payload.
   */
  changeEntry<Changed extends OutboxEntry | null>(
    id: string,
    change: (current: OutboxEntry | null) => Changed,
  ): Promise<Changed> {
    return this.runExclusively(async () => {
      const current = this.entries.find((entry) => entry.id === id) ?? null;
      const changed = change(current);
      if (changed === current) return changed;
      const key = this.keyPrefix + id;
      try {
        await (changed
          ? AsyncStorage.setItem(key, JSON.stringify(changed))
          : AsyncStorage.removeItem(key));
      } catch (error) {
        throw new StorageError({ cause: error });
      }
      const others = this.entries.filter((entry) => entry.id !== id);
      const entries = changed ? [...others, changed] : others;
      this.store.setState({
        entries: entries.sort((first, second) => first.sequence - second.sequence),
      });
      return changed;
    });
  }

  /** `syncing` is never stored: after a restart the entry is `local` again. */
  setSyncing(id: string, isSyncing: boolean): void {
    const [from, to] = isSyncing
      ? (['local', 'syncing'] as const)
      : (['syncing', 'local'] as const);
    this.store.setState({
      entries: this.entries.map((entry) =>
        entry.id === id && entry.state === from ? { ...entry, state: to } : entry,
      ),
    });
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(task);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { createTaskQueue } from '@/utils/taskQueue';

import { writeJson } from '../jsonStorage';
import { OUTBOX_FORMAT_VERSION, type OutboxEntry } from './types';

/** One account's entries: one AsyncStorage key each, mirrored in `store` in sending order. */
export class OutboxStorage {
  readonly store = createStore(() => ({ entries: [] as OutboxEntry[] }));
  private readonly keyPrefix: string;
  private readonly runExclusively = createTaskQueue();
  private isLoaded = false;

  constructor(accountId: string) {
    this.keyPrefix = `outbox:${accountId}:`;
  }

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  loadEntries(): Promise<void> {
    return this.runExclusively(() => this.readEntriesOnce());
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
      // A screen can write before the outbox starts, and its entry must follow the stored ones.
      await this.readEntriesOnce();
      const current = this.entries.find((entry) => entry.id === id) ?? null;
      const changed = change(current);
      if (changed === current) return changed;
      await writeJson(this.keyPrefix + id, changed);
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

  /** An entry in another format stays in storage for the release that can read it. */
  private async readEntriesOnce(): Promise<void> {
    if (this.isLoaded) return;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = (await AsyncStorage.multiGet(keys))
      .flatMap(([, json]) => (json ? [JSON.parse(json) as OutboxEntry] : []))
      .filter((entry) => entry.version === OUTBOX_FORMAT_VERSION)
      .sort((first, second) => first.sequence - second.sequence);
    this.store.setState({ entries });
    this.isLoaded = true;
  }
}

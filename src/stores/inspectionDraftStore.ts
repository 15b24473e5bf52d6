import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { StorageError } from '@/services/errors';
import type { Outbox } from '@/services/outbox/Outbox';
import { hasInput, type InspectionDraft } from '@/utils/inspectionDraft';

interface DraftState {
  drafts: InspectionDraft[];
}

/** One account's unfinished inspections. Every change is stored at once, and survives sign-out. */
export class InspectionDraftStore {
  readonly store: StoreApi<DraftState>;
  private readonly hydration: Promise<void>;

  constructor(
    accountId: string,
    private readonly outbox: Outbox,
    onWriteFailed: (error: StorageError) => void,
  ) {
    const store = createStore<DraftState>()(
      persist((): DraftState => ({ drafts: [] }), {
        name: `inspectionDrafts:${accountId}`,
        version: 1,
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: (key) => AsyncStorage.getItem(key),
          removeItem: (key) => AsyncStorage.removeItem(key),
          setItem: (key, value) =>
            AsyncStorage.setItem(key, value).catch((cause: unknown) =>
              onWriteFailed(new StorageError({ cause })),
            ),
        })),
      }),
    );
    this.store = store;
    this.hydration = Promise.resolve(store.persist.rehydrate()).then(() => this.removeQueued());
    outbox.storage.store.subscribe(() => this.removeQueued());
  }

  get drafts(): InspectionDraft[] {
    return this.store.getState().drafts;
  }

  /** Waits for the stored drafts, which an earlier write would replace. */
  async addDraft(draft: InspectionDraft): Promise<void> {
    await this.hydration;
    this.store.setState({ drafts: [...this.drafts.filter(hasInput), draft] });
  }

  changeDraft(id: string, change: (draft: InspectionDraft) => InspectionDraft): void {
    this.store.setState({
      drafts: this.drafts.map((draft) => (draft.id === id ? change(draft) : draft)),
    });
  }

  removeDraft(id: string): void {
    this.store.setState({ drafts: this.drafts.filter((draft) => draft.id !== id) });
  }

  /** A draft ends only once the outbox holds it, so a crash in between loses and doubles nothing. */
  private removeQueued(): void {
    for (const { id } of this.drafts) {
      if (this.outbox.storage.entries.some((entry) => entry.id === id)) this.removeDraft(id);
    }
  }
}

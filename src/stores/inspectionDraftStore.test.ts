import AsyncStorage from '@react-native-async-storage/async-storage';

import { syncInspection } from '@/services/operations/inspections';
import { Outbox } from '@/services/outbox/Outbox';
import { addPendingItem, createDraft } from '@/utils/inspectionDraft';

import { NOW } from '../../dev/testing/factories';
import { InspectionDraftStore } from './inspectionDraftStore';

beforeEach(() => AsyncStorage.clear());

function createOutbox(accountId) {
  return new Outbox({ accountId, operations: [syncInspection], isOnline: () => false });
}

function createStore(accountId, outbox = createOutbox(accountId)) {
  return new InspectionDraftStore(accountId, outbox, jest.fn());
}

function buildDraft() {
  return addPendingItem({ ...createDraft(null, NOW), pendingLabel: 'Gate locks' });
}

test('a draft added right after a restart keeps the stored one', async () => {
  const [storedDraft, newDraft] = [buildDraft(), buildDraft()];
  await createStore('maya').addDraft(storedDraft);
  const restartedStore = createStore('maya');

  await restartedStore.addDraft(newDraft);

  expect(restartedStore.drafts).toEqual([storedDraft, newDraft]);
});

test("another account on the phone does not get the first one's drafts", async () => {
  await createStore('maya').addDraft(buildDraft());
  const [store, draft] = [createStore('jonas'), buildDraft()];

  await store.addDraft(draft);

  expect(store.drafts).toEqual([draft]);
});

test('a draft that was queued just before a crash is removed', async () => {
  const [queuedDraft, newDraft] = [buildDraft(), buildDraft()];
  await createStore('maya').addDraft(queuedDraft);
  await createOutbox('maya').enqueueEntry(queuedDraft.id, syncInspection, {}, { title: 'Gate' });
  const restartedOutbox = createOutbox('maya');
  const restartedStore = createStore('maya', restartedOutbox);
  await restartedStore.addDraft(newDraft);

  await restartedOutbox.storage.loadEntries();

  expect(restartedStore.drafts).toEqual([newDraft]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, NetworkError, StorageError } from '../errors';
import { Outbox } from './Outbox';

const LABEL = { title: 'Note' };
const REFUSAL = new ApiError(409, { code: 'shift_overlap', message: '', params: {} });

const send = jest.fn();
const onSent = jest.fn();
const deleteFile = jest.fn();
const saveNote = {
  kind: 'saveNote',
  collections: [],
  getOrderingKeys: ({ key }) => [key],
  getAttachments: ({ files = [] }) => files,
  send,
};
let isOnline;

function createOutbox(accountId = 'maya') {
  return new Outbox({
    accountId,
    api: {},
    fileStore: { deleteFile },
    operations: [saveNote],
    isOnline: () => isOnline,
    onSent,
    onFailed: jest.fn(),
  });
}

async function startOutbox(accountId) {
  const outbox = createOutbox(accountId);
  await outbox.start();
  await jest.advanceTimersByTimeAsync(0);
  return outbox;
}

async function queueOffline(outbox, ...payloads) {
  isOnline = false;
  for (const payload of payloads) await outbox.submitEntry(saveNote, payload, LABEL);
  isOnline = true;
}

const getStates = (outbox) => outbox.storage.entries.map((entry) => entry.state);
const getSentTexts = () => send.mock.calls.map(([payload]) => payload.text);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T08:00:00Z') });
  await AsyncStorage.clear();
  send.mockReset().mockResolvedValue('result');
  deleteFile.mockReset();
  onSent.mockReset();
  isOnline = true;
});

afterEach(() => jest.clearAllTimers());

test("online, a submission resolves to the server's result", async () => {
  const outbox = await startOutbox();

  await expect(outbox.submitEntry(saveNote, {}, LABEL)).resolves.toEqual({
    isSent: true,
    result: 'result',
  });
});

test('a refusal that the user waits for rejects and keeps no entry', async () => {
  const outbox = await startOutbox();
  send.mockRejectedValue(REFUSAL);

  await expect(outbox.submitEntry(saveNote, {}, LABEL)).rejects.toBe(REFUSAL);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed storage write rejects and sends nothing', async () => {
  const outbox = await startOutbox();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(outbox.submitEntry(saveNote, {}, LABEL)).rejects.toBeInstanceOf(StorageError);
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['no response', new NetworkError()],
  ['status 500', new ApiError(500, { code: 'internal_error', message: '', params: {} })],
  ['status 429', new ApiError(429, { code: 'internal_error', message: '', params: {} })],
])('after %s the entry is repeated as queued', async (_, error) => {
  const outbox = await startOutbox();
  send.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await outbox.submitEntry(saveNote, {}, LABEL);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(send.mock.calls.map(([, context]) => context.isQueued)).toEqual([false, true, true]);
});

test('entries survive a restart and are sent in order', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, { text: 'first' }, { text: 'second' }, { text: 'third' });
  outbox.stop();

  await startOutbox();

  expect(getSentTexts()).toEqual(['first', 'second', 'third']);
});

test('an entry in backoff blocks only entries that share its key', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, { key: 'a' }, { key: 'a' }, { key: 'b' });
  send.mockRejectedValueOnce(new NetworkError());

  await outbox.flushEntries();

  expect(getStates(outbox)).toEqual(['local', 'local', 'synced']);
});

test('a refused entry becomes failed and blocks nothing', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, { key: 'a' }, { key: 'a' });
  send.mockRejectedValueOnce(REFUSAL);

  await outbox.flushEntries();

  expect(getStates(outbox)).toEqual(['failed', 'synced']);
});

test('a failed entry is sent again on retry', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, {});
  send.mockRejectedValueOnce(REFUSAL);
  await outbox.flushEntries();

  await outbox.retryEntry(outbox.storage.entries[0].id);

  expect(getStates(outbox)).toEqual(['synced']);
});

test('a 401 pauses the outbox and keeps its entries', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, { text: 'first' }, { text: 'second' });
  send.mockRejectedValue(new ApiError(401, { code: 'invalid_token', message: '', params: {} }));

  await outbox.flushEntries();
  await jest.advanceTimersByTimeAsync(600_000);

  expect([getSentTexts(), getStates(outbox)]).toEqual([['first'], ['local', 'local']]);
});

test("another account neither sees nor sends an account's entries", async () => {
  const outbox = await startOutbox('maya');
  await queueOffline(outbox, {});
  outbox.stop();

  const otherOutbox = await startOutbox('jonas');

  expect([otherOutbox.storage.entries, send.mock.calls]).toEqual([[], []]);
});

test('a payload replaced during its upload is sent afterwards', async () => {
  const outbox = await startOutbox();
  send.mockImplementationOnce(() => outbox.enqueueEntry('run', saveNote, { text: 'newer' }, LABEL));

  await outbox.enqueueEntry('run', saveNote, { text: 'older' }, LABEL);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentTexts()).toEqual(['older', 'newer']);
});

test('a synced entry drops its payload and attachments', async () => {
  const outbox = await startOutbox();

  await outbox.submitEntry(saveNote, { files: ['photo'] }, LABEL);

  expect([outbox.storage.entries[0].payload, deleteFile.mock.calls]).toEqual([null, [['photo']]]);
});

test('a synced entry is pruned after a week', async () => {
  await (await startOutbox()).submitEntry(saveNote, {}, LABEL);
  jest.setSystemTime(new Date('2027-03-08T08:01:00Z'));

  await startOutbox();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an entry in another format version stays in storage, unsent', async () => {
  await AsyncStorage.setItem(
    'outbox:maya:1',
    JSON.stringify({ version: 2, kind: 'saveNote', state: 'local' }),
  );

  await startOutbox();

  expect([await AsyncStorage.getAllKeys(), send.mock.calls]).toEqual([['outbox:maya:1'], []]);
});

test('an entry written before the outbox starts follows the stored ones', async () => {
  const previous = await startOutbox();
  await queueOffline(previous, { key: 'a', text: 'first' }, { key: 'a', text: 'second' });
  previous.stop();
  const outbox = createOutbox();

  await outbox.enqueueEntry('id', saveNote, { key: 'a', text: 'third' }, LABEL);
  await outbox.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentTexts()).toEqual(['first', 'second', 'third']);
});

test('pruning keeps an expired entry that gets a new payload meanwhile', async () => {
  const previous = await startOutbox();
  await previous.enqueueEntry('id', saveNote, { text: 'old' }, LABEL);
  await jest.advanceTimersByTimeAsync(8 * 24 * 60 * 60_000);
  previous.stop();
  isOnline = false;
  const outbox = createOutbox();

  await Promise.all([outbox.start(), outbox.enqueueEntry('id', saveNote, { text: 'new' }, LABEL)]);

  expect(outbox.storage.entries).toMatchObject([{ payload: { text: 'new' } }]);
});

test('only the last entry of a backlog ends the batch', async () => {
  const outbox = await startOutbox();
  await queueOffline(outbox, { text: 'first' }, { text: 'second' }, { text: 'third' });

  await outbox.flushEntries();

  expect(onSent.mock.calls.map(([, , isBatchEnd]) => isBatchEnd)).toEqual([false, false, true]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPatrolRoute, getTagId } from '../../../dev/testing/patrolFactories';
import { StorageError } from '../errors';
import { appendTrackPoint, MAX_TRACK_POINT_COUNT } from './localRun';
import { PatrolRecorder } from './PatrolRecorder';

const enqueueEntry = jest.fn();
const getQueuedRun = () => enqueueEntry.mock.lastCall[2];
const getQueuedTagIds = () => getQueuedRun().scans.map((scan) => scan.tagId);

async function restoreRecorder(accountId = 'maya') {
  const recorder = new PatrolRecorder(accountId, { enqueueEntry });
  await recorder.restoreRun();
  return recorder;
}

async function startRun() {
  const recorder = await restoreRecorder();
  await recorder.startRun(buildPatrolRoute());
  return recorder;
}

function buildFix(overrides = {}) {
  return {
    lat: 52.5,
    lng: 13.4,
    accuracyM: 5,
    isMocked: false,
    timestampMs: Date.now(),
    ...overrides,
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T08:00:00Z') });
  await AsyncStorage.clear();
  enqueueEntry.mockReset();
});

test.each([
  [4999, 'ignored'],
  [5000, 'alreadyScanned'],
])('a tag that is read again after %i ms is %s', async (delayMs, expectedKind) => {
  const recorder = await startRun();
  await recorder.recordScan(getTagId(0));
  jest.advanceTimersByTime(delayMs);

  const outcome = await recorder.recordScan(getTagId(0));

  expect(outcome.kind).toBe(expectedKind);
  expect(getQueuedTagIds()).toEqual([getTagId(0)]);
});

test('different tags count at the same instant and in any order', async () => {
  const recorder = await startRun();
  const tagIds = [2, 0, 1].map(getTagId);

  await Promise.all(tagIds.map((tagId) => recorder.recordScan(tagId)));

  expect(getQueuedTagIds()).toEqual(tagIds);
});

test('an unknown tag marks nothing', async () => {
  const recorder = await startRun();

  await expect(recorder.recordScan('04FFFFFF')).resolves.toEqual({ kind: 'unknown' });
  expect(getQueuedTagIds()).toEqual([]);
});

test('a scan whose write failed can be repeated at once', async () => {
  const recorder = await startRun();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await expect(recorder.recordScan(getTagId(0))).rejects.toBeInstanceOf(StorageError);

  await recorder.recordScan(getTagId(0));

  expect(getQueuedTagIds()).toEqual([getTagId(0)]);
});

test('a finished run that never reached the outbox is queued after a restart', async () => {
  const recorder = await startRun();
  enqueueEntry.mockRejectedValueOnce(new StorageError());
  await expect(recorder.finishRun()).rejects.toBeInstanceOf(StorageError);
  enqueueEntry.mockClear();

  const restarted = await restoreRecorder();

  expect(Date.parse(getQueuedRun().endedAt)).toBe(Date.now());
  expect(restarted.store.getState().run).toBeNull();
});

test('another account does not see the run in progress', async () => {
  await startRun();

  expect((await restoreRecorder('jonas')).store.getState().run).toBeNull();
});

test.each([
  ['a recent fix', {}, 52.5],
  ['no mocked fix', { isMocked: true }, undefined],
  ['no inaccurate fix', { accuracyM: 51 }, undefined],
  ['no old fix', { timestampMs: 0 }, undefined],
])('a scan carries %s', async (_, fixFields, expectedLat) => {
  const recorder = await startRun();
  await recorder.recordFix(buildFix(fixFields));

  await recorder.recordScan(getTagId(0));

  expect(getQueuedRun().scans[0].lat).toBe(expectedLat);
});

test('the track is queued every 30 seconds, not with each fix', async () => {
  const recorder = await startRun();

  for (let second = 1; second <= 45; second += 1) {
    jest.advanceTimersByTime(1000);
    await recorder.recordFix(buildFix());
  }

  expect(enqueueEntry.mock.calls.map(([, , run]) => run.track.length)).toEqual([0, 30]);
});

test('the track ends 12 hours after the start', async () => {
  const recorder = await startRun();
  jest.advanceTimersByTime(12 * 60 * 60_000 + 1);
  await recorder.recordFix(buildFix());

  await recorder.finishRun();

  expect(getQueuedRun().track).toEqual([]);
});

test('a full track is halved and keeps both ends', () => {
  const track = Array.from({ length: MAX_TRACK_POINT_COUNT }, (_, index) => ({ lat: index }));

  const thinned = appendTrackPoint(track, { lat: -1 });

  expect([thinned.length, thinned[0], thinned.at(-1)]).toEqual([1001, { lat: 0 }, { lat: -1 }]);
});

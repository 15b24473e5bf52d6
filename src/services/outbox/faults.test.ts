import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { FAULTS, FaultyPhone, REFUSED_ROUTE_ID } from '../../../dev/testing/faultyPhone';
import { buildPatrolRoute, getTagId } from '../../../dev/testing/patrolFactories';

const ACCOUNT_IDS = ['maya', 'jonas'];
const LONGEST_BACKOFF_MS = 60_000;

const buildStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const scanStep = buildStep('scan', { index: fc.nat(2), isCrashing: fc.boolean() });
const steps = fc.array(
  fc.oneof(
    { arbitrary: scanStep, weight: 3 },
    buildStep('start', { isRefused: fc.boolean(), isCrashing: fc.boolean() }),
    buildStep('finish', { isCrashing: fc.boolean() }),
    { arbitrary: buildStep('fault', { fault: fc.constantFrom(...FAULTS) }), weight: 2 },
    buildStep('launch', { accountId: fc.constantFrom(...ACCOUNT_IDS) }),
    buildStep('wait', { durationMs: fc.nat(LONGEST_BACKOFF_MS) }),
  ),
  { minLength: 10, maxLength: 60 },
);

/** Performs `step` on the phone, and notes in `walks` what the guards did. */
async function performStep(phone, walks, step) {
  const walk = walks.find(({ accountId, isEnded }) => accountId === phone.accountId && !isEnded);
  const runAction = (action) => (step.isCrashing ? phone.crashDuring(action) : action());
  switch (step.type) {
    case 'start': {
      const { isRefused } = step;
      const route = buildPatrolRoute({
        version: walks.length,
        ...(isRefused && { id: REFUSED_ROUTE_ID }),
      });
      if (!walk) walks.push({ accountId: phone.accountId, tagIds: [], isEnded: false, isRefused });
      return runAction(() => phone.recorder.startRun(route));
    }
    case 'scan':
      if (walk) walk.tagIds = [...new Set([...walk.tagIds, getTagId(step.index)])];
      return runAction(() => phone.recorder.recordScan(getTagId(step.index)));
    case 'finish':
      if (walk) walk.isEnded = true;
      return runAction(() => phone.recorder.finishRun());
    case 'fault':
      phone.fault = step.fault;
      return undefined;
    case 'launch':
      return phone.launchApp(step.accountId);
    case 'wait':
      return jest.advanceTimersByTimeAsync(step.durationMs);
  }
}

/** Ends the faults and signs each account in once more. Returns the states of their entries. */
async function recoverPhone(phone) {
  phone.fault = 'none';
  const states = [];
  for (const accountId of ACCOUNT_IDS) {
    await phone.launchApp(accountId);
    await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);
    states.push(...phone.outbox.storage.entries.map(({ state }) => state));
  }
  phone.outbox.stop();
  return states;
}

/** The last copy of each run id, in the order of the walks. Nothing is merged, so no gap can hide. */
function listServerRuns({ receivedCopies }) {
  const lastCopies = new Map(receivedCopies.map((copy) => [copy.run.id, copy]));
  return [...lastCopies.values()]
    .sort((first, second) => first.run.routeVersion - second.run.routeVersion)
    .map(({ accountId, run }) => ({
      accountId,
      tagIds: run.scans.map(({ tagId }) => tagId),
      isEnded: run.endedAt !== null,
      isRefused: false,
    }));
}

test('under random faults, each run arrives once, whole and from its own account', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T08:00:00Z') });

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      await AsyncStorage.clear();
      const phone = new FaultyPhone();
      const walks = [];
      await phone.launchApp('maya');

      for (const step of sequence) await performStep(phone, walks, step);
      const states = await recoverPhone(phone);

      const expectedStates = walks.map(({ isRefused }) => (isRefused ? 'failed' : 'synced'));
      expect(listServerRuns(phone)).toEqual(walks.filter(({ isRefused }) => !isRefused));
      expect(states.sort()).toEqual(expectedStates.sort());
    }),
    { seed: 20270301, numRuns: 150 },
  );
});

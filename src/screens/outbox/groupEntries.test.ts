import { groupEntries } from './groupEntries';

function buildEntries(...kindsAndStates) {
  return kindsAndStates.map(([kind, state], sequence) => ({ kind, state, sequence }));
}

test('a synced run stays listed, and a synced punch does not', () => {
  const entries = buildEntries(['syncPatrol', 'synced'], ['createPunch', 'synced']);

  expect(groupEntries(entries)).toEqual(['runs', entries[0]]);
});

test('other records have their own section', () => {
  const entries = buildEntries(['syncInspection', 'local'], ['createPunch', 'local']);

  expect(groupEntries(entries)).toEqual(['others', entries[1], 'runs', entries[0]]);
});

test('a failed run precedes the others, which are newest first', () => {
  const [failed, synced, local] = buildEntries(
    ['syncPatrol', 'failed'],
    ['syncPatrol', 'synced'],
    ['syncInspection', 'local'],
  );

  expect(groupEntries([failed, synced, local])).toEqual(['runs', failed, local, synced]);
});

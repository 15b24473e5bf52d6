import { NOW } from '../../dev/testing/factories';
import { buildTask } from '../../dev/testing/workFactories';
import { applyQueuedStatus, getTaskPhase } from './taskState';

test.each([
  ['2027-03-01T08:59:00+01:00', 'overdue'],
  ['2027-03-01T09:00:00+01:00', 'today'],
  ['2027-03-02T00:00:00+01:00', 'later'],
])('an open task due at %s is %s', (dueAt, expectedPhase) => {
  expect(getTaskPhase(buildTask({ dueAt }), NOW)).toBe(expectedPhase);
});

function buildChange(task, completedAt, state = 'local') {
  return { state, payload: { id: task.id, completedAt } };
}

test('the last queued change decides the status', () => {
  const task = buildTask();

  expect(applyQueuedStatus(task, [buildChange(task, NOW), buildChange(task, null)])).toEqual(task);
});

test('a refused completion leaves the task open', () => {
  const task = buildTask();

  expect(applyQueuedStatus(task, [buildChange(task, NOW, 'failed')]).status).toBe('open');
});

import { atTime, buildPunchCreate, buildShiftDetail } from '../../dev/testing/shiftFactories';
import {
  applyQueuedPunches,
  countWorkedMinutes,
  getShiftPhase,
  selectCurrentShifts,
} from './shiftState';

const shift = buildShiftDetail();

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'open'],
  ['09:00', 'overdue'],
  ['17:00', 'overdue'],
  ['17:01', 'missed'],
])('a shift planned for 09:00 to 17:00 is at %s in phase %s', (time, expectedPhase) => {
  expect(getShiftPhase(shift, atTime(time))).toBe(expectedPhase);
});

test.each([
  ['09:10', false],
  ['09:11', true],
])('a queued clock-in at %s has late=%s', (time, expectedLate) => {
  expect(applyQueuedPunches(shift, [buildPunchCreate(shift, 'in', time)]).late).toBe(expectedLate);
});

test('queued punches give worked time less breaks', () => {
  const ended = applyQueuedPunches(shift, [
    buildPunchCreate(shift, 'in', '09:00'),
    buildPunchCreate(shift, 'breakIn', '12:00'),
    buildPunchCreate(shift, 'breakOut', '12:30'),
    buildPunchCreate(shift, 'out', '17:00'),
  ]);

  expect(countWorkedMinutes(ended, atTime('20:00'))).toBe(450);
});

test('worked time stands still during a break', () => {
  const onBreak = applyQueuedPunches(shift, [
    buildPunchCreate(shift, 'in', '09:00'),
    buildPunchCreate(shift, 'breakIn', '12:00'),
  ]);

  expect(countWorkedMinutes(onBreak, atTime('12:20'))).toBe(180);
});

test('a queued punch that the server already has is not applied twice', () => {
  const punches = [buildPunchCreate(shift, 'in', '09:00')];
  const started = applyQueuedPunches(shift, punches);

  expect(applyQueuedPunches(started, punches)).toEqual(started);
});

test('with nothing to act on, the current shift is the next one', () => {
  const later = buildShiftDetail({ plannedStart: atTime('18:00'), plannedEnd: atTime('22:00') });

  expect(selectCurrentShifts([shift, later], atTime('05:00'))).toEqual([shift]);
});

test('a shift that was never ended does not hide the one that can be started', () => {
  const forgotten = buildShiftDetail({ status: 'active', clockInAt: atTime('01:00') });

  expect(selectCurrentShifts([forgotten, shift], atTime('09:00'))).toEqual([forgotten, shift]);
});

test.each(['09:30', '17:01'])(
  'a shift that needs cover is neither overdue nor missed at %s',
  (time) => {
    expect(getShiftPhase({ ...shift, needsCover: true }, atTime(time))).toBe('needsCover');
  },
);

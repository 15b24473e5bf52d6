/** What the app derives from a shift and the current time, so that it stays right offline. */
import type { PunchCreate, ShiftDetail, ShiftSummary } from '@/services/generated/api';

import { countMinutesBetween, MS_PER_MINUTE, toCompanyInstant } from './dates';

export type ShiftPhase =
  'upcoming' | 'open' | 'overdue' | 'working' | 'onBreak' | 'completed' | 'missed' | 'needsCover';

const CLOCK_IN_LEAD_MS = 60 * MS_PER_MINUTE;
const LATE_GRACE_MS = 10 * MS_PER_MINUTE;
const COMPLETED_CARD_MINUTES = 60;

function countMsBetween(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

export function getClockInOpening(shift: ShiftSummary): string {
  return toCompanyInstant(Date.parse(shift.plannedStart) - CLOCK_IN_LEAD_MS);
}

export function hasClockInOpened(shift: ShiftSummary, now: string): boolean {
  return countMsBetween(now, shift.plannedStart) <= CLOCK_IN_LEAD_MS;
}

/** Also true for a shift that needs cover, since the employee may come in after all. */
export function canClockIn(shift: ShiftSummary, now: string): boolean {
  const isOver = countMsBetween(shift.plannedEnd, now) > 0;
  return shift.status === 'planned' && hasClockInOpened(shift, now) && !isOver;
}

/** The clock-in window is `open` before the planned start and `overdue` after it. */
export function getShiftPhase(shift: ShiftSummary, now: string): ShiftPhase {
  if (shift.status === 'active') return shift.breakStartedAt ? 'onBreak' : 'working';
  if (shift.needsCover && !shift.clockInAt) return 'needsCover';
  if (shift.status !== 'planned') return shift.status;
  if (countMsBetween(shift.plannedEnd, now) > 0) return 'missed';
  if (!hasClockInOpened(shift, now)) return 'upcoming';
  return countMsBetween(now, shift.plannedStart) > 0 ? 'open' : 'overdue';
}

export function countLateMinutes({ late, plannedStart, clockInAt }: ShiftSummary): number {
  return late && clockInAt ? countMinutesBetween(plannedStart, clockInAt) : 0;
}

function countBreakMs(shift: ShiftSummary, now: string): number {
  const openBreakMs = shift.breakStartedAt ? countMsBetween(shift.breakStartedAt, now) : 0;
  return shift.breakSeconds * 1000 + Math.max(openBreakMs, 0);
}

export function countBreakMinutes(shift: ShiftSummary, now: string): number {
  return Math.floor(countBreakMs(shift, now) / MS_PER_MINUTE);
}

/** Clock-in to clock-out, or to `now` while the shift runs, less breaks. */
export function countWorkedMinutes(shift: ShiftSummary, now: string): number {
  if (!shift.clockInAt) return 0;
  const workedMs =
    countMsBetween(shift.clockInAt, shift.clockOutAt ?? now) - countBreakMs(shift, now);
  return Math.max(Math.floor(workedMs / MS_PER_MINUTE), 0);
}

/** The shifts that Home shows as cards: those that can be acted on or just ended, else the next. */
export function selectCurrentShifts(shifts: ShiftDetail[], now: string): ShiftDetail[] {
  const current = shifts.filter((shift) =>
    shift.clockOutAt
      ? countMinutesBetween(shift.clockOutAt, now) < COMPLETED_CARD_MINUTES
      : shift.status === 'active' || canClockIn(shift, now),
  );
  if (current.length > 0) return current;
  return shifts.filter((shift) => getShiftPhase(shift, now) === 'upcoming').slice(0, 1);
}

function getPunchEffect(
  shift: ShiftDetail,
  { kind, capturedAt }: PunchCreate,
): Partial<ShiftDetail> {
  switch (kind) {
    case 'in':
      return {
        status: 'active',
        clockInAt: capturedAt,
        late: !shift.needsCover && countMsBetween(shift.plannedStart, capturedAt) > LATE_GRACE_MS,
      };
    case 'breakIn':
      return { breakStartedAt: capturedAt };
    case 'breakOut':
      return {
        breakStartedAt: null,
        breakSeconds: Math.floor(countBreakMs(shift, capturedAt) / 1000),
      };
    case 'out':
      return { status: 'completed', clockOutAt: capturedAt };
  }
}

function appendPunch(shift: ShiftDetail, punch: PunchCreate): ShiftDetail {
  const { id, kind, capturedAt, proof } = punch;
  const summary = {
    id,
    kind,
    at: capturedAt,
    receivedAt: capturedAt,
    recordedOffline: false,
    method: proof.method,
    lat: null,
    lng: null,
  };
  return { ...shift, ...getPunchEffect(shift, punch), punches: [...shift.punches, summary] };
}

/** The shift as it will be once `queuedPunches` are accepted. Those it already has are skipped. */
export function applyQueuedPunches(shift: ShiftDetail, queuedPunches: PunchCreate[]): ShiftDetail {
  return queuedPunches
    .filter(
      (punch) => punch.shiftId === shift.id && !shift.punches.some(({ id }) => id === punch.id),
    )
    .reduce(appendPunch, shift);
}

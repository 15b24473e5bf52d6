import { createHash, randomUUID } from 'node:crypto';

import type { PointCheck, PunchCreate, ShiftDetail } from '@/services/generated/api';

import { NOW } from './factories';

export const QR_CODE = 'north-gate-code';
export const TAG_ID = '04A224B1C35E80';
export const BEACON_UUID = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';
export const POINT_POSITION = { lat: 52.52, lng: 13.405 };

function hashValue(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** An instant on the day of `NOW`. */
export function atTime(time: string): string {
  return `${NOW.slice(0, 11)}${time}:00+01:00`;
}

export function buildPointCheck(overrides: Partial<PointCheck> = {}): PointCheck {
  return {
    id: randomUUID(),
    name: 'North Gate',
    methods: ['qr'],
    ...POINT_POSITION,
    radiusM: 100,
    qrCodeDigest: hashValue(QR_CODE),
    nfcTagDigest: hashValue(TAG_ID),
    beaconDigest: hashValue(BEACON_UUID),
    ...overrides,
  };
}

/** Planned for 09:00 to 17:00 on the day of `NOW`. */
export function buildShiftDetail(overrides: Partial<ShiftDetail> = {}): ShiftDetail {
  const point = overrides.point ?? buildPointCheck();
  return {
    id: randomUUID(),
    employeeId: randomUUID(),
    employeeName: 'Maya Demir',
    pointId: point.id,
    pointName: point.name,
    point,
    date: NOW.slice(0, 10),
    plannedStart: atTime('09:00'),
    plannedEnd: atTime('17:00'),
    status: 'planned',
    needsCover: false,
    needsReview: false,
    autoClosed: false,
    correctionRequested: false,
    corrected: false,
    late: false,
    recordedOffline: false,
    clockInAt: null,
    clockOutAt: null,
    breakStartedAt: null,
    breakSeconds: 0,
    workedMinutes: null,
    punches: [],
    ...overrides,
  };
}

export function buildPunchCreate(
  shift: ShiftDetail,
  kind: PunchCreate['kind'],
  time: string,
): PunchCreate {
  return {
    id: randomUUID(),
    shiftId: shift.id,
    kind,
    capturedAt: atTime(time),
    proof: { method: 'qr', qrCode: QR_CODE },
  };
}

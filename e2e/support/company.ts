/** Factories that create records through the real API. */
import { randomUUID } from 'node:crypto';

import type {
  CompanyCreate,
  EmployeeCreate,
  PointCreate,
  PointDetail,
  PunchKind,
  ShiftDetail,
} from '@/services/generated/api';

import { createApi, getData } from './api';
import { findMiddayTimeZone, getLocalTime } from './time';
import { buildUser, generateEmail, signIn, verifyEmail, type User } from './users';

export interface Company {
  manager: User;
  timeZone: string;
}

interface ShiftOptions {
  employee: User;
  point: PointDetail;
  /** Negative for a shift that has begun. */
  startsInMinutes?: number;
  durationMinutes?: number;
}

export async function createCompany(fields: Partial<CompanyCreate> = {}): Promise<Company> {
  const email = generateEmail();
  const result = await verifyEmail(email, 'manager');
  if (result.status !== 'setup_required') throw new Error(`email=${email} has a company`);
  const body: CompanyCreate = {
    id: randomUUID(),
    name: 'Northwind Security',
    country: 'DE',
    timeZone: findMiddayTimeZone(),
    managerName: 'Daniel Okafor',
    ...fields,
  };
  const signedIn = await getData(createApi(result.setupToken).POST('/companies', { body }));
  return { manager: buildUser(email, signedIn), timeZone: body.timeZone };
}

/** Returns the new employee, signed in. */
export async function createEmployee(
  company: Company,
  fields: Partial<EmployeeCreate> = {},
): Promise<User> {
  const body: EmployeeCreate = {
    id: randomUUID(),
    email: generateEmail(),
    fullName: 'Maya Demir',
    hireDate: '2024-01-01',
    annualLeaveDays: 14,
    ...fields,
  };
  await getData(company.manager.api.POST('/employees', { body }));
  return signIn(body.email);
}

/** The point has a value for every method, and allows all four unless `fields` says otherwise. */
export function createPoint(
  company: Company,
  fields: Partial<PointCreate> = {},
): Promise<PointDetail> {
  const body: PointCreate = {
    id: randomUUID(),
    name: 'North Gate',
    methods: ['gps', 'qr', 'nfc', 'bluetooth'],
    lat: 52.5312,
    lng: 13.3682,
    radiusM: 100,
    nfcTagId: '04A1B2C3D4E5F6',
    beaconUuid: randomUUID(),
    ...fields,
  };
  return getData(company.manager.api.POST('/points', { body }));
}

/** By default the employee can clock in at once, and is on time. */
export function createShift(
  company: Company,
  { employee, point, startsInMinutes = 5, durationMinutes = 480 }: ShiftOptions,
): Promise<ShiftDetail> {
  const start = getLocalTime(company.timeZone, startsInMinutes);
  const end = getLocalTime(company.timeZone, startsInMinutes + durationMinutes);
  const body = {
    id: randomUUID(),
    employeeId: employee.employeeId,
    pointId: point.id,
    date: start.date,
    startTime: start.time,
    endTime: end.time,
  };
  return getData(company.manager.api.POST('/shifts', { body }));
}

/** Punches with the point's QR code, so the point must allow that method. */
export function createPunch(
  employee: User,
  { shift, point, kind }: { shift: ShiftDetail; point: PointDetail; kind: PunchKind },
): Promise<ShiftDetail> {
  return getData(
    employee.api.POST('/punches', {
      body: {
        id: randomUUID(),
        shiftId: shift.id,
        kind,
        proof: { method: 'qr', qrCode: point.qrCode },
        capturedAt: new Date().toISOString(),
      },
    }),
  );
}

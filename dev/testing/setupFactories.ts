import { randomUUID } from 'node:crypto';

import type { EmployeeDetail, PointDetail, UnitSummary } from '@/services/generated/api';

export function buildUnit(overrides: Partial<UnitSummary> = {}): UnitSummary {
  return { id: randomUUID(), name: 'Operations', employeeCount: 0, ...overrides };
}

export function buildEmployee(overrides: Partial<EmployeeDetail> = {}): EmployeeDetail {
  return {
    id: randomUUID(),
    fullName: 'Lena Fischer',
    email: 'lena@example.com',
    role: 'employee',
    status: 'active',
    departmentId: null,
    departmentName: null,
    titleId: null,
    titleName: null,
    hireDate: '2024-05-06',
    exitDate: null,
    annualLeaveDays: 14,
    workingDays: [1, 2, 3, 4, 5],
    worksOnHolidays: false,
    ...overrides,
  };
}

export function buildPoint(overrides: Partial<PointDetail> = {}): PointDetail {
  return {
    id: randomUUID(),
    name: 'North Gate',
    methods: ['qr'],
    lat: null,
    lng: null,
    radiusM: null,
    qrCode: 'north-gate-code',
    nfcTagId: null,
    beaconUuid: null,
    ...overrides,
  };
}

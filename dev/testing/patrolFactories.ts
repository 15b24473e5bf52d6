import { createHash, randomUUID } from 'node:crypto';

import type { PatrolRouteCheck } from '@/services/generated/api';

const CHECKPOINT_NAMES = ['Main gate', 'Loading dock', 'Roof access'];

export function getTagId(checkpointIndex: number): string {
  return `04A1B2C${checkpointIndex}`;
}

export function buildPatrolRoute(overrides: Partial<PatrolRouteCheck> = {}): PatrolRouteCheck {
  return {
    id: randomUUID(),
    name: 'Night perimeter',
    version: 1,
    schedule: null,
    checkpoints: CHECKPOINT_NAMES.map((name, index) => ({
      name,
      lat: 52.53 + index / 1000,
      lng: 13.37,
      nfcTagDigest: createHash('sha256').update(getTagId(index)).digest('hex'),
    })),
    ...overrides,
  };
}

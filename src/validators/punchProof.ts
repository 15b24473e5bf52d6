/** The server's proof checks, repeated so that a wrong code or position is reported offline too. */
import { getDistance } from 'geolib';

import { createLocalRefusal } from '@/services/errors';
import type { GpsProof, PointCheck, PunchCreate } from '@/services/generated/api';
import { computeDigest } from '@/utils/digest';

export type Proof = PunchCreate['proof'];

const MAX_FIX_AGE_MS = 60_000;
const DISTANCE_PRECISION_M = 0.01;

function validateFix(proof: GpsProof, point: PointCheck, now: string): void {
  const { name: pointName, lat, lng, radiusM } = point;
  if (lat === null || lng === null || radiusM === null) {
    throw createLocalRefusal('method_not_allowed', { pointName });
  }
  if (proof.isMocked) throw createLocalRefusal('mocked_location');
  if (Date.parse(now) - Date.parse(proof.fixedAt) > MAX_FIX_AGE_MS) {
    throw createLocalRefusal('stale_location');
  }
  const distanceM = getDistance(
    { lat: proof.lat, lng: proof.lng },
    { lat, lng },
    DISTANCE_PRECISION_M,
  );
  if (distanceM <= radiusM) return;
  const accuracyM = proof.accuracyM ?? 0;
  if (accuracyM > radiusM && distanceM - accuracyM <= radiusM) {
    throw createLocalRefusal('poor_accuracy', { accuracyM: Math.round(accuracyM) });
  }
  throw createLocalRefusal('too_far', { distanceM: Math.ceil(distanceM), pointName, radiusM });
}

export async function validateProof(proof: Proof, point: PointCheck, now: string): Promise<void> {
  const params = { pointName: point.name };
  if (proof.method === 'gps') validateFix(proof, point, now);
  if (proof.method === 'qr' && (await computeDigest(proof.qrCode)) !== point.qrCodeDigest) {
    throw createLocalRefusal('wrong_qr_code', params);
  }
  if (proof.method === 'nfc' && (await computeDigest(proof.nfcTagId)) !== point.nfcTagDigest) {
    throw createLocalRefusal('wrong_nfc_tag', params);
  }
}

export async function isBeaconOfPoint(uuid: string, point: PointCheck): Promise<boolean> {
  return (await computeDigest(uuid)) === point.beaconDigest;
}

import { NOW } from '../../dev/testing/factories';
import {
  atTime,
  buildPointCheck,
  POINT_POSITION,
  QR_CODE,
  TAG_ID,
} from '../../dev/testing/shiftFactories';
import { validateProof } from './punchProof';

const point = buildPointCheck();
const fix = { method: 'gps', ...POINT_POSITION, accuracyM: 5, isMocked: false, fixedAt: NOW };

test.each([
  ['a fix 89 m away', { ...fix, lat: fix.lat + 0.0008 }],
  ['a fix 60 seconds old', { ...fix, fixedAt: atTime('08:59') }],
  ["the point's QR value", { method: 'qr', qrCode: QR_CODE }],
  ["the point's tag", { method: 'nfc', nfcTagId: TAG_ID }],
])('%s passes', async (_, proof) => {
  await expect(validateProof(proof, point, NOW)).resolves.toBeUndefined();
});

test.each([
  ['too_far', { ...fix, lat: fix.lat + 0.001 }],
  ['poor_accuracy', { ...fix, lat: fix.lat + 0.002, accuracyM: 500 }],
  ['mocked_location', { ...fix, isMocked: true }],
  ['stale_location', { ...fix, fixedAt: atTime('08:58') }],
  ['wrong_qr_code', { method: 'qr', qrCode: QR_CODE.toUpperCase() }],
  ['wrong_nfc_tag', { method: 'nfc', nfcTagId: '04000000' }],
])('a proof is refused with %s', async (code, proof) => {
  await expect(validateProof(proof, point, NOW)).rejects.toMatchObject({ code });
});

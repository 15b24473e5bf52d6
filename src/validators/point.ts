import { z } from 'zod';

import { t } from '@/i18n';
import type { PointCreate, PointDetail, VerificationMethod } from '@/services/generated/api';

import { buildNumberField, nameField } from './fields';
import { beaconUuidField, tagIdField } from './identifiers';
import { EMPTY_POSITION, positionField, toPositionText, type PositionText } from './position';

const DEFAULT_RADIUS_M = 100;

export interface PointValues {
  name: string;
  methods: VerificationMethod[];
  position: PositionText;
  radiusM: string;
  nfcTagId: string;
  beaconUuid: string;
}

export type PointFields = Omit<PointCreate, 'id' | 'qrCode'>;

export const radiusField = buildNumberField(10, 10_000).transform(Math.round);

/** The fields of a method that is off are hidden, so they are neither checked nor sent. */
export function buildPointSchema(
  methods: readonly VerificationMethod[],
): z.ZodType<PointFields, PointValues> {
  function requireForMethod<Output, Input>(
    method: VerificationMethod,
    field: z.ZodType<Output, Input>,
  ): z.ZodType<Output | undefined, Input> {
    return methods.includes(method) ? field : z.custom<Input>().transform(() => undefined);
  }

  return z
    .object({
      name: nameField,
      methods: z
        .array(z.enum(['gps', 'qr', 'nfc', 'bluetooth']))
        .min(1, t('points.methodRequired')),
      position: requireForMethod('gps', positionField),
      radiusM: requireForMethod('gps', radiusField),
      nfcTagId: requireForMethod('nfc', tagIdField),
      beaconUuid: requireForMethod('bluetooth', beaconUuidField),
    })
    .transform(({ position, ...fields }) => ({ ...fields, ...position }));
}

export const NEW_POINT_VALUES: PointValues = {
  name: '',
  methods: ['qr'],
  position: EMPTY_POSITION,
  radiusM: String(DEFAULT_RADIUS_M),
  nfcTagId: '',
  beaconUuid: '',
};

export function toPointValues(point: PointDetail): PointValues {
  return {
    name: point.name,
    methods: point.methods,
    position: toPositionText(point),
    radiusM: String(point.radiusM ?? DEFAULT_RADIUS_M),
    nfcTagId: point.nfcTagId ?? '',
    beaconUuid: point.beaconUuid ?? '',
  };
}

import { z } from 'zod';

import type { Coordinates } from '@/device';
import { t } from '@/i18n';

import { buildNumberField } from './fields';

/** Six decimals are about 0.1 m. */
const DECIMAL_COUNT = 6;
const NUMBER_PATTERN = String.raw`(-?\d+(?:[.,]\d+)?)`;
/** A bare comma separates only after a decimal point, because "52,5" is one number. */
const PAIR_PATTERNS = [
  new RegExp(String.raw`^${NUMBER_PATTERN}(?:\s*;\s*|,?\s+)${NUMBER_PATTERN}$`),
  new RegExp(String.raw`^(-?\d+\.\d+),${NUMBER_PATTERN}$`),
];

const coordinatesSchema = z.object({
  lat: buildNumberField(-90, 90),
  lng: buildNumberField(-180, 180),
});

/** Coordinates as typed. Both strings are empty while there is no position. */
export type PositionText = z.input<typeof coordinatesSchema>;

export const EMPTY_POSITION: PositionText = { lat: '', lng: '' };

export function isPositionEmpty({ lat, lng }: PositionText): boolean {
  return lat.trim() === '' && lng.trim() === '';
}

export function parsePosition(text: PositionText): Coordinates | null {
  return coordinatesSchema.safeParse(text).data ?? null;
}

export function toPositionText({ lat, lng }: Record<'lat' | 'lng', number | null>): PositionText {
  if (lat === null || lng === null) return EMPTY_POSITION;
  const formatDegrees = (degrees: number): string => String(Number(degrees.toFixed(DECIMAL_COUNT)));
  return { lat: formatDegrees(lat), lng: formatDegrees(lng) };
}

/** Splits "52.53, 13.37", as map apps copy it. Returns null for anything but two numbers. */
export function splitPositionPair(text: string): PositionText | null {
  for (const pattern of PAIR_PATTERNS) {
    const [, lat, lng] = pattern.exec(text.trim()) ?? [];
    if (lat && lng) return { lat, lng };
  }
  return null;
}

export const optionalPositionField = z
  .object({ lat: z.string(), lng: z.string() })
  .refine((text) => isPositionEmpty(text) || parsePosition(text), t('points.location.invalid'))
  .transform(parsePosition);

export const positionField = optionalPositionField.pipe(
  z.object({ lat: z.number(), lng: z.number() }, t('points.location.required')),
);

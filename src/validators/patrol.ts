import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { t } from '@/i18n';
import type {
  PatrolCheckpointFields,
  PatrolRouteCreate,
  PatrolRouteDetail,
} from '@/services/generated/api';
import { WEEKDAYS } from '@/utils/weekdays';

import { buildNumberField, choiceField, nameField } from './fields';
import { tagIdField } from './identifiers';
import { positionField, type PositionText } from './position';

export const MAX_CHECKPOINT_COUNT = 500;
export const MAX_START_TIME_COUNT = 48;
const DEFAULT_WINDOW_MINUTES = 60;

export interface CheckpointValues {
  name: string;
  nfcTagId: string;
  position: PositionText;
}

export interface RouteValues {
  name: string;
  checkpoints: PatrolCheckpointFields[];
  isScheduled: boolean;
  weekdays: number[];
  startTimes: string[];
  windowMinutes: string;
}

export type RouteFields = Omit<PatrolRouteCreate, 'id'>;

export type RouteControl = Control<RouteValues, unknown, RouteFields>;

/** `others` are the route's other checkpoints, whose tags are taken. */
export function buildCheckpointSchema(
  others: readonly PatrolCheckpointFields[],
): z.ZodType<PatrolCheckpointFields, CheckpointValues> {
  const uniqueTagIdField = tagIdField.superRefine((tagId, context) => {
    const name = others.find((other) => other.nfcTagId === tagId)?.name;
    if (name) context.addIssue(t('patrols.form.tagTaken', { name }));
  });
  return z
    .object({ name: nameField, nfcTagId: uniqueTagIdField, position: positionField })
    .transform(({ name, nfcTagId, position }) => ({ name, ...position, nfcTagId }));
}

const unscheduledSchema = z.object({
  name: nameField,
  checkpoints: z
    .array(z.custom<PatrolCheckpointFields>())
    .min(1, t('patrols.form.checkpointRequired')),
  isScheduled: z.literal(false),
  weekdays: z.array(z.number()),
  startTimes: z.array(z.string()),
  windowMinutes: z.string(),
});

const scheduledSchema = unscheduledSchema.extend({
  isScheduled: z.literal(true),
  weekdays: z.array(z.number()).min(1, t('patrols.form.weekdayRequired')),
  startTimes: z.array(z.string()).min(1, t('patrols.form.startTimeRequired')),
  windowMinutes: buildNumberField(5, 720).transform(Math.round),
});

export const routeSchema: z.ZodType<RouteFields, RouteValues> = z
  .discriminatedUnion('isScheduled', [unscheduledSchema, scheduledSchema])
  .transform(({ name, checkpoints, isScheduled, weekdays, startTimes, windowMinutes }) => ({
    name,
    checkpoints,
    schedule: isScheduled ? { weekdays, startTimes, windowMinutes } : null,
  }));

export function toRouteValues(route?: PatrolRouteDetail): RouteValues {
  return {
    name: route?.name ?? '',
    checkpoints: route?.checkpoints ?? [],
    isScheduled: Boolean(route?.schedule),
    weekdays: route?.schedule?.weekdays ?? WEEKDAYS,
    startTimes: route?.schedule?.startTimes ?? [],
    windowMinutes: String(route?.schedule?.windowMinutes ?? DEFAULT_WINDOW_MINUTES),
  };
}

export const skipSchema = z.object({ reason: nameField });

export const reportPeriodSchema = z
  .object({ fromDate: choiceField, toDate: choiceField })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    message: t('patrols.report.endBeforeStart'),
  });

import { z } from 'zod';

import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';

import { nameField, optionalNameField } from './fields';
import { optionalReferenceField, toReference } from './references';

export const MAX_ITEM_COUNT = 500;

export const planSchema = z
  .object({
    name: nameField,
    items: z
      .array(z.object({ label: optionalNameField }))
      .refine((items) => items.some(({ label }) => label !== ''), {
        message: t('inspections.quick.noItems'),
        path: [0, 'label'],
      }),
    assignee: optionalReferenceField,
    dueDate: z.string(),
  })
  .transform(({ name, items, assignee, dueDate }) => ({
    name,
    items: items.map(({ label }) => label).filter((label) => label !== ''),
    assigneeId: assignee?.id ?? null,
    dueDate: dueDate || null,
  }));

export type PlanValues = z.input<typeof planSchema>;
export type PlanFields = z.output<typeof planSchema>;

export function toPlanValues(plan: InspectionPlanDetail | undefined): PlanValues {
  if (!plan) return { name: '', items: [{ label: '' }], assignee: null, dueDate: '' };
  return {
    name: plan.name,
    items: plan.items.map((label) => ({ label })),
    assignee: toReference(plan.assigneeId, plan.assigneeName),
    dueDate: plan.dueDate ?? '',
  };
}

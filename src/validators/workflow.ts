import { z } from 'zod';

import { t } from '@/i18n';
import type { WorkflowStep } from '@/services/generated/api';

import { optionalReferenceField, referenceField, toReference } from './references';

export const MAX_STEP_COUNT = 10;

export const stepSchema = z
  .object({
    isRequestersDepartment: z.boolean(),
    department: optionalReferenceField,
    title: referenceField,
  })
  .refine((step) => step.isRequestersDepartment || step.department !== null, {
    path: ['department'],
    message: t('forms.choiceRequired'),
    // Reports the missing department together with a missing title.
    when: () => true,
  })
  .transform(({ isRequestersDepartment, department, title }) => ({
    departmentId: isRequestersDepartment ? undefined : department?.id,
    titleId: title.id,
  }));

export const workflowSchema = z.object({ steps: z.array(stepSchema) });

export type StepValues = z.input<typeof stepSchema>;
export type WorkflowValues = z.input<typeof workflowSchema>;
export type WorkflowFields = z.output<typeof workflowSchema>;

export const NEW_STEP: StepValues = {
  isRequestersDepartment: false,
  department: null,
  title: null,
};

export function toStepValues(step: WorkflowStep): StepValues {
  return {
    isRequestersDepartment: step.departmentId === null,
    department: toReference(step.departmentId, step.departmentName),
    title: toReference(step.titleId, step.titleName),
  };
}

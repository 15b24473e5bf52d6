import { z } from 'zod';

import { choiceField, freeTextField } from './fields';
import { optionalReferenceField } from './references';

/** A transfer or a rehire. */
export const placementSchema = z
  .object({
    department: optionalReferenceField,
    title: optionalReferenceField,
    effectiveDate: choiceField,
  })
  .transform(({ department, title, effectiveDate }) => ({
    departmentId: department?.id ?? null,
    titleId: title?.id ?? null,
    effectiveDate,
  }));

export const exitSchema = z.object({ effectiveDate: choiceField, reason: freeTextField });

import type { PageUnitSummary } from '@/services/generated/api';
import {
  createDepartment,
  createTitle,
  deleteDepartment,
  deleteTitle,
  updateDepartment,
  updateTitle,
} from '@/services/operations/organization';

import { usePagedQuery, type PagedQuery } from './useApiQuery';

/** Departments and titles have the same shape, which the API calls a unit. */
export type UnitKind = 'department' | 'title';

export const UNIT_OPERATIONS = {
  department: { create: createDepartment, update: updateDepartment, delete: deleteDepartment },
  title: { create: createTitle, update: updateTitle, delete: deleteTitle },
};

export function useUnits(kind: UnitKind): PagedQuery<PageUnitSummary> {
  return usePagedQuery({
    queryKey: ['units', kind],
    collections: [`${kind}s`, 'employees'],
    fetchPage: (api, cursor) => api.GET(`/${kind}s`, { params: { query: { cursor } } }),
  });
}

import type { UseQueryResult } from '@tanstack/react-query';

import type { StepHolders, Workflow, WorkflowStepInput } from '@/services/generated/api';

import { useApiQuery } from './useApiQuery';

export function useWorkflows(): UseQueryResult<Workflow[]> {
  return useApiQuery({
    queryKey: ['workflows'],
    collections: ['workflows', 'employees', 'departments', 'titles'],
    fetchData: (api) => api.GET('/workflows'),
  });
}

export function useStepHolders(step: WorkflowStepInput): UseQueryResult<StepHolders> {
  return useApiQuery({
    queryKey: ['stepHolders', step],
    collections: ['employees'],
    fetchData: (api) => api.GET('/step-holders', { params: { query: step } }),
  });
}

/** An IBAN is never stored on the phone: its query is not persisted and its write is not queued. */
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { BankAccount, BankAccountUpdate } from '@/services/generated/api';

import { useApiQuery } from './useApiQuery';
import { useOnlineMutation } from './useOnlineMutation';
import { useAccount } from './useServices';

export function useBankAccount(employeeId: string): UseQueryResult<BankAccount> {
  return useApiQuery({
    queryKey: ['bankAccount', employeeId],
    collections: ['employees'],
    fetchData: (api) => api.GET('/employees/{id}/iban', { params: { path: { id: employeeId } } }),
  });
}

export function useUpdateBankAccount(): UseMutationResult<BankAccount, Error, BankAccountUpdate> {
  const { employeeId } = useAccount();
  return useOnlineMutation({
    collections: ['employees'],
    send: (api, body: BankAccountUpdate) =>
      api.PUT('/employees/{id}/iban', { params: { path: { id: employeeId } }, body }),
  });
}

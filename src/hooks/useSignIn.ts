/** Calls made before there is a session, and so without account services. */
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createApi, readData, type Api } from '@/services/api';
import { OfflineError } from '@/services/errors';
import type {
  CodeRequest,
  CodeVerification,
  CompanyCreate,
  CompanySelection,
  SetupRequired,
  SignedIn,
} from '@/services/generated/api';
import { startSession } from '@/services/session';

import { useConfig } from './useServices';

interface SignInMutationOptions<Input, Result> {
  setupToken?: string;
  send(api: Api, input: Input): Promise<{ data?: Result }>;
}

/** Never queued. A result that holds a session starts it. */
function useSignInMutation<Input, Result extends SignedIn | SetupRequired | undefined>({
  setupToken,
  send,
}: SignInMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const config = useConfig();
  return useMutation({
    async mutationFn(input) {
      if (!onlineManager.isOnline()) throw new OfflineError();
      const result = await readData(send(createApi(config, { token: setupToken }), input));
      if (result?.status === 'signed_in') await startSession(config, result);
      return result;
    },
  });
}

export function useSendCode(): UseMutationResult<undefined, Error, CodeRequest> {
  return useSignInMutation({ send: (api, body) => api.POST('/auth/code', { body }) });
}

export function useVerifyCode(): UseMutationResult<
  SignedIn | SetupRequired,
  Error,
  CodeVerification
> {
  return useSignInMutation({ send: (api, body) => api.POST('/auth/verify', { body }) });
}

export function useSelectCompany(
  setupToken: string,
): UseMutationResult<SignedIn, Error, CompanySelection> {
  return useSignInMutation({
    setupToken,
    send: (api, body) => api.POST('/auth/select-company', { body }),
  });
}

export function useCreateCompany(
  setupToken: string,
): UseMutationResult<SignedIn, Error, CompanyCreate> {
  return useSignInMutation({ setupToken, send: (api, body) => api.POST('/companies', { body }) });
}

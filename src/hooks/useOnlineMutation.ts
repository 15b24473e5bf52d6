import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readData, type Api } from '@/services/api';
import { OfflineError } from '@/services/errors';
import type { Collection } from '@/services/generated/api';
import { invalidateCollections } from '@/services/queryCache';

import { useServices } from './useServices';

interface OnlineMutationOptions<Input, Result> {
  collections: Collection[];
  send(api: Api, input: Input): Promise<{ data?: Result }>;
}

/** A write that is never queued. Offline, it fails with "Needs a connection." */
export function useOnlineMutation<Input, Result>({
  collections,
  send,
}: OnlineMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(input) {
      if (!onlineManager.isOnline()) throw new OfflineError();
      return readData(send(api, input));
    },
    // A refusal often means that the record changed, so it refetches too.
    onSettled: () => void invalidateCollections(queryClient, collections),
  });
}

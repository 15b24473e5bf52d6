import { hashKey, onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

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
  // `isPending` disables a button only at the next render, so a double tap shares one request.
  const pendingRequests = useRef(new Map<string, Promise<Result>>());
  return useMutation({
    async mutationFn(input) {
      if (!onlineManager.isOnline()) throw new OfflineError();
      const requests = pendingRequests.current;
      const key = hashKey([input]);
      const request =
        requests.get(key) ?? readData(send(api, input)).finally(() => requests.delete(key));
      requests.set(key, request);
      return request;
    },
    // A refusal often means that the record changed, so it refetches too.
    onSettled: () => void invalidateCollections(queryClient, collections),
  });
}

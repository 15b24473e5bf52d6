import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/showToast';
import type { AppConfig } from '@/config';
import { t } from '@/i18n';
import { InspectionDraftStore } from '@/stores/inspectionDraftStore';

import { createApi, type Api } from './api';
import { describeError } from './errors';
import { outboxOperations } from './operations';
import { Outbox } from './outbox/Outbox';
import { PatrolRecorder } from './patrols/PatrolRecorder';
import { createQueryClient, invalidateCollections } from './queryCache';
import { endSession } from './session';

/** Created for each session, so that no account can use another's token, cache or outbox. */
export interface AccountServices {
  token: string;
  api: Api;
  queryClient: QueryClient;
  outbox: Outbox;
  patrolRecorder: PatrolRecorder;
  inspectionDraftStore: InspectionDraftStore;
}

export function createAccountServices(
  config: AppConfig,
  token: string,
  accountId: string,
): AccountServices {
  const queryClient = createQueryClient();
  const api = createApi(config, {
    token,
    onSessionEnded: (error) => void endSession(config, token, error.code),
  });
  const outbox = new Outbox({
    accountId,
    api,
    fileStore: config.device.fileStore,
    operations: outboxOperations,
    isOnline: () => onlineManager.isOnline(),
    onSent(operation, result, isBatchEnd) {
      operation.updateCache?.(result, queryClient);
      // A backlog of 100 runs would otherwise refetch Home 100 times.
      if (isBatchEnd) void invalidateCollections(queryClient, operation.collections);
    },
    onFailed(entry, error) {
      const message = t('outbox.failedToast', {
        title: entry.label.title,
        reason: describeError(error),
      });
      showToast({ tone: 'danger', message });
    },
  });
  const patrolRecorder = new PatrolRecorder(accountId, outbox);
  const inspectionDraftStore = new InspectionDraftStore(accountId, outbox, showErrorToast);
  return { token, api, queryClient, outbox, patrolRecorder, inspectionDraftStore };
}

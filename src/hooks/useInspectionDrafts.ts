import { useStore } from 'zustand';

import { showToast } from '@/components/showToast';
import { describeError } from '@/services/errors';
import type { Outbox } from '@/services/outbox/Outbox';
import { InspectionDraftStore } from '@/stores/inspectionDraftStore';
import type { InspectionDraft } from '@/utils/inspectionDraft';

import { useOutbox } from './useOutbox';
import { useAccount } from './useServices';

/** Each session has its own outbox, and so its own store. */
const storesByOutbox = new WeakMap<Outbox, InspectionDraftStore>();

function getDraftStore(accountId: string, outbox: Outbox): InspectionDraftStore {
  const store =
    storesByOutbox.get(outbox) ??
    new InspectionDraftStore(accountId, outbox, (error) =>
      showToast({ tone: 'danger', message: describeError(error) }),
    );
  storesByOutbox.set(outbox, store);
  return store;
}

export function useInspectionDraftStore(): InspectionDraftStore {
  return getDraftStore(useAccount().employeeId, useOutbox());
}

export function useInspectionDrafts(): InspectionDraft[] {
  return useStore(useInspectionDraftStore().store, (state) => state.drafts);
}

import { useStore } from 'zustand';

import type { InspectionDraftStore } from '@/stores/inspectionDraftStore';
import type { InspectionDraft } from '@/utils/inspectionDraft';

import { useServices } from './useServices';

export function useInspectionDraftStore(): InspectionDraftStore {
  return useServices().inspectionDraftStore;
}

export function useInspectionDrafts(): InspectionDraft[] {
  return useStore(useInspectionDraftStore().store, (state) => state.drafts);
}

import { useNavigation } from '@react-navigation/native';

import { useInspectionDraftStore } from '@/hooks/useInspectionDrafts';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { getNow } from '@/utils/dates';
import { createDraft } from '@/utils/inspectionDraft';

/** The returned function opens a new run of `plan`, or a quick inspection for null. */
export function useStartInspection(): (plan: InspectionPlanDetail | null) => Promise<void> {
  const navigation = useNavigation();
  const draftStore = useInspectionDraftStore();
  return async (plan) => {
    const draft = createDraft(plan, getNow());
    await draftStore.addDraft(draft);
    navigation.navigate('InspectionRun', { draftId: draft.id });
  };
}

import { randomUUID } from 'expo-crypto';

import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { useSheet } from '@/hooks/useSheet';
import type { ShiftBatchCreate, ShiftBatchPreview } from '@/services/generated/api';

export type BatchPlan = ShiftBatchCreate['plan'];

interface PreviewedBatch {
  /** Holds one id, so that saving again after a lost response creates nothing twice. */
  body: ShiftBatchCreate;
  preview: ShiftBatchPreview;
}

export type PreviewSheetState = ReturnType<typeof useSheet<PreviewedBatch>>;

interface BatchPreview {
  sheet: PreviewSheetState;
  /** Rejects offline, or with the server's refusal. */
  openPreview(plan: BatchPlan): Promise<void>;
}

export function useBatchPreview(): BatchPreview {
  const sheet = useSheet<PreviewedBatch>();
  const mutation = useOnlineMutation({
    collections: [],
    send: (api, plan: BatchPlan) => api.POST('/shift-batches/preview', { body: { plan } }),
  });
  return {
    sheet,
    async openPreview(plan) {
      const preview = await mutation.mutateAsync(plan);
      sheet.open({ body: { id: randomUUID(), plan }, preview });
    },
  };
}

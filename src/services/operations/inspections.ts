import { readData } from '../api';
import { uploadFile, type Attachment } from '../files';
import type {
  InspectionDetail,
  InspectionPlanCreate,
  InspectionPlanDetail,
  InspectionPlanPatch,
  InspectionResult,
  InspectionSync,
} from '../generated/api';
import type { OutboxOperation } from '../outbox/types';
import { getInspectionKey } from '../queryKeys';

export interface FinishedInspection extends Required<Omit<InspectionSync, 'items'>> {
  items: { label: string; result: InspectionResult; note: string; photo: Attachment | null }[];
}

function getPhotos({ items }: FinishedInspection): Attachment[] {
  return items.flatMap(({ photo }) => photo ?? []);
}

export const syncInspection: OutboxOperation<FinishedInspection, InspectionDetail> = {
  kind: 'syncInspection',
  collections: ['inspections', 'inspection_plans'],
  getOrderingKeys: ({ id }) => [id],
  getAttachments: getPhotos,
  async send(inspection, context) {
    for (const photo of getPhotos(inspection)) await uploadFile(photo, 'photo', context);
    const items = inspection.items.map(({ photo, ...item }) => ({ ...item, photoId: photo?.id }));
    return readData(context.api.POST('/sync/inspections', { body: { ...inspection, items } }));
  },
  updateCache(inspection, queryClient) {
    queryClient.setQueryData(getInspectionKey(inspection.id), inspection);
  },
};

export const createInspectionPlan: OutboxOperation<InspectionPlanCreate, InspectionPlanDetail> = {
  kind: 'createInspectionPlan',
  collections: ['inspection_plans'],
  getOrderingKeys: (body) => [body.id, body.assigneeId],
  send: (body, { api }) => readData(api.POST('/inspection-plans', { body })),
};

export const updateInspectionPlan: OutboxOperation<
  { id: string; body: InspectionPlanPatch },
  InspectionPlanDetail
> = {
  kind: 'updateInspectionPlan',
  collections: ['inspection_plans'],
  getOrderingKeys: ({ id, body }) => [id, body.assigneeId],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/inspection-plans/{id}', { params: { path: { id } }, body })),
};

export const deleteInspectionPlan: OutboxOperation<{ id: string }> = {
  kind: 'deleteInspectionPlan',
  collections: ['inspection_plans'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.DELETE('/inspection-plans/{id}', { params: { path: { id } } })),
};

import type { Reference } from '@/validators/references';

import { readData } from '../api';
import { uploadFile, type Attachment } from '../files';
import type { RequestCreate, RequestSummary } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

/** Holds all that a form needs to reopen after a refusal. */
export interface RequestDraft {
  id: string;
  employee: Reference;
  payload: RequestCreate['payload'];
  photo?: Attachment | null;
}

export const createRequest: OutboxOperation<RequestDraft, RequestSummary> = {
  kind: 'createRequest',
  collections: ['requests'],
  getOrderingKeys: ({ id, employee }) => [id, employee.id],
  getAttachments: ({ photo }) => (photo ? [photo] : []),
  async send({ id, employee, payload, photo }, context) {
    if (photo) await uploadFile(photo, 'photo', context);
    const body = { id, employeeId: employee.id, payload };
    return readData(context.api.POST('/requests', { body }));
  },
};

import { readData } from '../api';
import type { ShiftCorrectionCreate } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const requestCorrection: OutboxOperation<{ shiftId: string; body: ShiftCorrectionCreate }> =
  {
    kind: 'requestCorrection',
    collections: ['shifts'],
    // The server checks the requested times against the punches, so those arrive first.
    getOrderingKeys: () => ['punches'],
    send: ({ shiftId, body }, { api }) =>
      readData(
        api.POST('/shifts/{id}/correction-requests', { params: { path: { id: shiftId } }, body }),
      ),
  };

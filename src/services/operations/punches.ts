import { readData } from '../api';
import type { Home, PunchCreate, ShiftDetail } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';
import { getShiftKey, HOME_KEY } from '../queryKeys';

export const createPunch: OutboxOperation<PunchCreate, ShiftDetail> = {
  kind: 'createPunch',
  collections: ['shifts'],
  // One shift's clock-out has to arrive before the next shift's clock-in.
  getOrderingKeys: () => ['punches'],
  send: (punch, { api, isQueued }) =>
    readData(api.POST('/punches', { body: { ...punch, isQueued } })),
  updateCache(shift, queryClient) {
    queryClient.setQueryData(getShiftKey(shift.id), shift);
    queryClient.setQueryData<Home>(
      HOME_KEY,
      (home) =>
        home && {
          ...home,
          shifts: home.shifts.map((cached) => (cached.id === shift.id ? shift : cached)),
        },
    );
  },
};

import { readData } from '../api';
import type { Holiday, LeaveAdjustmentCreate } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createLeaveAdjustment: OutboxOperation<LeaveAdjustmentCreate> = {
  kind: 'createLeaveAdjustment',
  collections: ['leave_balances'],
  getOrderingKeys: (body) => [body.id, body.employeeId],
  send: (body, { api }) => readData(api.POST('/leave-adjustments', { body })),
};

export const saveHoliday: OutboxOperation<Holiday> = {
  kind: 'saveHoliday',
  collections: ['holidays'],
  getOrderingKeys: ({ date }) => [`holiday:${date}`],
  send: ({ date, name }, { api }) =>
    readData(api.PUT('/holidays/{date}', { params: { path: { date } }, body: { name } })),
};

export const deleteHoliday: OutboxOperation<{ date: string }> = {
  kind: 'deleteHoliday',
  collections: ['holidays'],
  getOrderingKeys: ({ date }) => [`holiday:${date}`],
  send: ({ date }, { api }) =>
    readData(api.DELETE('/holidays/{date}', { params: { path: { date } } })),
};

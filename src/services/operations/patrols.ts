import { readData } from '../api';
import type {
  PatrolRouteCreate,
  PatrolRouteDetail,
  PatrolRoutePatch,
  PatrolRunSync,
} from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const syncPatrol: OutboxOperation<PatrolRunSync> = {
  kind: 'syncPatrol',
  collections: ['patrol_runs'],
  getOrderingKeys: (run) => [run.id],
  send: (body, { api }) => readData(api.POST('/sync/patrols', { body })),
};

export const createPatrolRoute: OutboxOperation<PatrolRouteCreate, PatrolRouteDetail> = {
  kind: 'createPatrolRoute',
  collections: ['patrol_routes'],
  getOrderingKeys: (body) => [body.id],
  send: (body, { api }) => readData(api.POST('/patrol-routes', { body })),
};

export const updatePatrolRoute: OutboxOperation<
  { id: string; body: PatrolRoutePatch },
  PatrolRouteDetail
> = {
  kind: 'updatePatrolRoute',
  collections: ['patrol_routes'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/patrol-routes/{id}', { params: { path: { id } }, body })),
};

export const deletePatrolRoute: OutboxOperation<{ id: string }> = {
  kind: 'deletePatrolRoute',
  collections: ['patrol_routes'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.DELETE('/patrol-routes/{id}', { params: { path: { id } } })),
};

import type { OutboxOperation } from '../outbox/types';
import * as employees from './employees';
import * as organization from './organization';
import * as points from './points';
import * as punches from './punches';
import * as shifts from './shifts';

/** These modules export nothing but operations at run time. */
const modules = [employees, organization, points, punches, shifts];

/** Every operation that a stored entry can name. */
export const outboxOperations: OutboxOperation[] = modules.flatMap((operations) =>
  Object.values<OutboxOperation>(operations),
);

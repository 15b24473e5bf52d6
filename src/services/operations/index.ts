import type { OutboxOperation } from '../outbox/types';
import * as punches from './punches';
import * as shifts from './shifts';

/** Every operation that a stored entry can name. These modules export nothing else at run time. */
export const outboxOperations: OutboxOperation[] = [punches, shifts].flatMap((operations) =>
  Object.values<OutboxOperation>(operations),
);

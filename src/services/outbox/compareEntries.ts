import type { OutboxEntry } from './types';

/** Failed entries come first. The rest are newest first, so no row moves while the queue syncs. */
export function compareEntries(first: OutboxEntry, second: OutboxEntry): number {
  const failureOrder = Number(second.state === 'failed') - Number(first.state === 'failed');
  return failureOrder || second.sequence - first.sequence;
}

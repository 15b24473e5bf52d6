import { compareEntries } from '@/services/outbox/compareEntries';
import type { OutboxEntry } from '@/services/outbox/types';

/** These stay listed for a week after they are synced, as proof that they arrived. */
const RUN_KINDS = ['syncPatrol', 'syncInspection'];

type SectionName = 'others' | 'runs';

/** A section's name, followed by its entries. */
export type PendingRow = SectionName | OutboxEntry;

function buildSection(name: SectionName, entries: OutboxEntry[]): PendingRow[] {
  return entries.length === 0 ? [] : [name, ...entries.sort(compareEntries)];
}

/** Other records come first, where a week of synced runs cannot push them out of sight. */
export function groupEntries(entries: readonly OutboxEntry[]): PendingRow[] {
  const runs = entries.filter(({ kind }) => RUN_KINDS.includes(kind));
  const others = entries.filter(
    ({ kind, state }) => !RUN_KINDS.includes(kind) && state !== 'synced',
  );
  return [...buildSection('others', others), ...buildSection('runs', runs)];
}

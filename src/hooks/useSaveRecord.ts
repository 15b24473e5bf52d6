import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { EntryLabel, OutboxOperation, SubmitOutcome } from '@/services/outbox/types';
import { pickChanges } from '@/utils/changes';

import { useOutbox } from './useOutbox';

interface SaveRecordOptions<Fields> {
  create: OutboxOperation<Fields & { id: string }>;
  update: OutboxOperation<{ id: string; body: Partial<Fields> }>;
  /** The record being edited, under the request's field names. Omit it to create one. */
  record?: Partial<Record<keyof Fields, unknown>> & { id: string };
}

/** Creates a record under one id across retries, or patches the fields that the user changed. */
export function useSaveRecord<Fields extends object>({
  create,
  update,
  record,
}: SaveRecordOptions<NoInfer<Fields>>): (
  fields: Fields,
  label: EntryLabel,
) => Promise<SubmitOutcome> {
  const outbox = useOutbox();
  const [newId] = useState(randomUUID);
  // Compared with a refetched record, an untouched field would undo someone else's edit.
  const [original] = useState(record);

  return async (fields, label) => {
    if (!original) return outbox.submitEntry(create, { ...fields, id: newId }, label);
    const body = pickChanges(original, fields);
    if (Object.keys(body).length === 0) return { isSent: true, result: original };
    return outbox.submitEntry(update, { id: original.id, body }, label);
  };
}

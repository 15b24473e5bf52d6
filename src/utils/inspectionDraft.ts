import { randomUUID } from 'expo-crypto';

import { t } from '@/i18n';
import type { Attachment } from '@/services/files';
import type { InspectionPlanDetail, InspectionResult } from '@/services/generated/api';
import type { FinishedInspection } from '@/services/operations/inspections';
import { toSingleLine } from '@/validators/fields';
import { MAX_ITEM_COUNT } from '@/validators/inspectionPlan';

export interface DraftItem {
  id: string;
  label: string;
  result: InspectionResult | null;
  note: string;
  photo: Attachment | null;
}

/** An unfinished inspection. It copies its plan's name and labels, so the plan is free to change. */
export interface InspectionDraft {
  id: string;
  /** Null for a quick inspection. */
  planId: string | null;
  title: string;
  startedAt: string;
  items: DraftItem[];
  /** The label of a free item while it is being typed. */
  pendingLabel: string;
}

function createItem(label: string): DraftItem {
  return { id: randomUUID(), label, result: null, note: '', photo: null };
}

export function createDraft(
  plan: Pick<InspectionPlanDetail, 'id' | 'name' | 'items'> | null,
  now: string,
): InspectionDraft {
  return {
    id: randomUUID(),
    planId: plan?.id ?? null,
    title: plan?.name ?? '',
    startedAt: now,
    items: plan?.items.map(createItem) ?? [],
    pendingLabel: '',
  };
}

export function getDraftTitle(draft: InspectionDraft): string {
  return toSingleLine(draft.title) || t('inspections.quick.title');
}

export function hasDetails(item: DraftItem): boolean {
  return item.note !== '' || item.photo !== null;
}

/** False for a draft that was opened and left untouched. */
export function hasInput(draft: InspectionDraft): boolean {
  if (draft.planId) return draft.items.some((item) => item.result !== null || hasDetails(item));
  return draft.items.length > 0 || draft.title !== '' || draft.pendingLabel !== '';
}

export function describeProgress({ items }: InspectionDraft): string {
  const answeredCount = items.filter((item) => item.result !== null).length;
  return t('inspections.run.progress', { answeredCount, itemCount: items.length });
}

/** What keeps the draft from being finished, or null. */
export function describeMissingInput({ items }: InspectionDraft): string | null {
  if (items.length === 0) return t('inspections.quick.noItems');
  const numbers = items.flatMap(({ result }, index) => (result ? [] : index + 1));
  if (numbers.length === 0) return null;
  return t('inspections.run.unanswered', { count: numbers.length, number: numbers[0] });
}

export function addPendingItem(draft: InspectionDraft): InspectionDraft {
  const label = toSingleLine(draft.pendingLabel);
  if (label === '' || draft.items.length >= MAX_ITEM_COUNT) return draft;
  return { ...draft, items: [...draft.items, createItem(label)], pendingLabel: '' };
}

/** Null while the draft has no items, or an item without a result. */
export function finishDraft(draft: InspectionDraft, now: string): FinishedInspection | null {
  const items = draft.items.flatMap(({ label, result, note, photo }) =>
    result ? { label, result, note, photo } : [],
  );
  if (items.length === 0 || items.length < draft.items.length) return null;
  const { id, planId, startedAt } = draft;
  return { id, planId, title: getDraftTitle(draft), startedAt, completedAt: now, items };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { confirmAction } from '@/components/confirmAction';
import { showErrorToast, showToast } from '@/components/showToast';
import { useDevice } from '@/device';
import { useInspectionDraftStore } from '@/hooks/useInspectionDrafts';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { syncInspection, type FinishedInspection } from '@/services/operations/inspections';
import type { EntryLabel } from '@/services/outbox/types';
import { formatAbsoluteDateTime, getNow } from '@/utils/dates';
import {
  addPendingItem,
  finishDraft,
  hasDetails,
  hasInput,
  type DraftItem,
  type InspectionDraft,
} from '@/utils/inspectionDraft';

interface InspectionRun {
  /** True once the user has tried to finish an incomplete draft. */
  showsErrors: boolean;
  isFinishing: boolean;
  changeText(changes: Partial<Pick<InspectionDraft, 'title' | 'pendingLabel'>>): void;
  addItem(): void;
  changeItem(itemId: string, changes: Partial<DraftItem>): void;
  removeItem(item: DraftItem): Promise<void>;
  finishRun(): Promise<void>;
  discardRun(): Promise<void>;
}

function buildEntryLabel({ title, planId, completedAt }: FinishedInspection): EntryLabel {
  const kind = t(planId ? 'inspections.result.title' : 'inspections.quick.label');
  const time = formatAbsoluteDateTime(completedAt);
  return { title, detail: `${kind} · ${time}` };
}

export function useInspectionRun(draft: InspectionDraft): InspectionRun {
  const { id } = draft;
  const navigation = useNavigation();
  const { fileStore } = useDevice();
  const outbox = useOutbox();
  const draftStore = useInspectionDraftStore();
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinishing, setIsFinishing] = useState(false);

  const changeItem = useCallback(
    (itemId: string, changes: Partial<DraftItem>): void =>
      draftStore.changeDraft(id, (current) => ({
        ...current,
        items: current.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
      })),
    [draftStore, id],
  );

  const removeItem = useCallback(
    async (item: DraftItem): Promise<void> => {
      const confirmation = {
        title: t('inspections.run.removeTitle'),
        message: t('inspections.run.removeMessage', { label: item.label }),
        confirmLabel: t('inspections.run.removeConfirm'),
        isDestructive: true,
      };
      if (hasDetails(item) && !(await confirmAction(confirmation))) return;
      draftStore.changeDraft(id, (current) => ({
        ...current,
        items: current.items.filter((other) => other.id !== item.id),
      }));
      if (item.photo) await fileStore.deleteFile(item.photo);
    },
    [draftStore, fileStore, id],
  );

  function addItem(): void {
    setShowsErrors(false);
    draftStore.changeDraft(id, addPendingItem);
  }

  async function finishRun(): Promise<void> {
    // A label that was typed but not added becomes an item, so that it is not lost.
    const fullDraft = addPendingItem(draft);
    const inspection = finishDraft(fullDraft, getNow());
    if (!inspection) {
      draftStore.changeDraft(id, () => fullDraft);
      setShowsErrors(true);
      return;
    }
    setIsFinishing(true);
    try {
      await outbox.enqueueEntry(id, syncInspection, inspection, buildEntryLabel(inspection));
      showToast({ tone: 'success', message: t('inspections.run.finished') });
      navigation.dispatch(StackActions.replace('InspectionDetail', { inspectionId: id }));
    } catch (error) {
      showErrorToast(error);
      setIsFinishing(false);
    }
  }

  async function discardRun(): Promise<void> {
    const confirmation = {
      title: t('inspections.run.discardTitle'),
      message: t('inspections.run.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (hasInput(draft) && !(await confirmAction(confirmation))) return;
    navigation.goBack();
    draftStore.removeDraft(id);
    await Promise.allSettled(draft.items.map(({ photo }) => photo && fileStore.deleteFile(photo)));
  }

  return {
    showsErrors,
    isFinishing,
    changeText: (changes) => draftStore.changeDraft(id, (current) => ({ ...current, ...changes })),
    addItem,
    changeItem,
    removeItem,
    finishRun,
    discardRun,
  };
}

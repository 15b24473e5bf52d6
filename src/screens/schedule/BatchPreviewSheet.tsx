import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { showToast } from '@/components/showToast';
import { useOnlineMutation } from '@/hooks/useOnlineMutation';
import { t } from '@/i18n';
import { describeError } from '@/services/errors';
import type { ShiftBatchCreate, ShiftBatchResult } from '@/services/generated/api';

import { BatchSummary } from './BatchSummary';
import type { PreviewSheetState } from './useBatchPreview';

interface BatchPreviewSheetProps {
  sheet: PreviewSheetState;
  /** Runs once the sheet is gone. */
  onSaved(): void;
}

/** The counts are those of the save, which differ from the preview's after someone else's edit. */
function describeResult({ shiftCount, conflictCount }: ShiftBatchResult): string {
  const saved = t('schedule.preview.saved', { count: shiftCount });
  if (conflictCount === 0) return saved;
  return t('schedule.preview.savedWithConflicts', { saved, count: conflictCount });
}

/** Give it `sheet.key` as its `key`. */
export function BatchPreviewSheet({ sheet, onSaved }: BatchPreviewSheetProps): ReactElement | null {
  const saving = useOnlineMutation({
    collections: ['shifts'],
    send: (api, body: ShiftBatchCreate) => api.POST('/shift-batches', { body }),
  });
  if (!sheet.subject) return null;
  const { body, preview } = sheet.subject;

  function saveBatch(): void {
    saving.mutate(body, {
      onSuccess(result) {
        showToast({ tone: 'success', message: describeResult(result) });
        sheet.close();
      },
    });
  }

  const footer = (
    <>
      {saving.error && <Banner tone="danger" message={describeError(saving.error)} />}
      {preview.shiftCount > 0 ? (
        <Button
          label={t('schedule.preview.save', { count: preview.shiftCount })}
          isBusy={saving.isPending || saving.isSuccess}
          onPress={saveBatch}
        />
      ) : (
        <Button variant="secondary" label={t('forms.keepEditing')} onPress={sheet.close} />
      )}
    </>
  );
  return (
    <BottomSheet
      isVisible={sheet.isVisible}
      title={t('schedule.preview.title')}
      subtitle={t('schedule.preview.subtitle')}
      footer={footer}
      onClose={() => !saving.isPending && sheet.close()}
      onDismissed={() => saving.isSuccess && onSaved()}
    >
      <BatchSummary preview={preview} isChange={body.plan.action === 'changeSeries'} />
    </BottomSheet>
  );
}

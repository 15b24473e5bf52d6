import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { FormScreen } from '@/components/FormScreen';
import { useEditGuard, useSubmitHandler } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';

import { BatchPreviewSheet } from './BatchPreviewSheet';
import { useBatchPreview, type BatchPlan } from './useBatchPreview';

interface BatchFormScreenProps<Values extends FieldValues, Plan extends BatchPlan> {
  form: UseFormReturn<Values, unknown, Plan>;
  header: ReactElement;
  children: ReactNode;
}

/** A form whose main button opens the preview, from which the batch is saved. */
export function BatchFormScreen<Values extends FieldValues, Plan extends BatchPlan>({
  form,
  header,
  children,
}: BatchFormScreenProps<Values, Plan>): ReactElement {
  const { sheet, openPreview } = useBatchPreview();
  const submission = useSubmitHandler(form, openPreview);
  const closeForm = useEditGuard(form.formState.isDirty);
  return (
    <FormScreen {...submission} submitLabel={t('schedule.preview.open')} header={header}>
      {children}
      <BatchPreviewSheet key={sheet.key} sheet={sheet} onSaved={closeForm} />
    </FormScreen>
  );
}

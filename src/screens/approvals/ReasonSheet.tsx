import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { createGuardedClose } from '@/components/confirmDiscard';
import { TextField } from '@/components/form/TextField';
import { useSubmitHandler } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';
import { reasonSchema } from '@/validators/request';

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  confirmLabel: string;
  isVisible: boolean;
  onClose(): void;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(reason: string): Promise<void>;
  children?: ReactNode;
}

/** Give it the `key` of `useSheet`. */
export function ReasonSheet({
  confirmLabel,
  onClose,
  onConfirm,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const { isDirty } = form.formState;
  const { onSubmit, isSubmitting, errorMessage } = useSubmitHandler(form, async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });

  return (
    <BottomSheet
      {...sheetProps}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Button variant="danger" label={confirmLabel} isBusy={isSubmitting} onPress={onSubmit} />
      }
    >
      {children}
      <TextField multiline control={form.control} name="reason" label={t('requests.form.reason')} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </BottomSheet>
  );
}

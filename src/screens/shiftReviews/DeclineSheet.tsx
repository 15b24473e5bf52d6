import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { createGuardedClose } from '@/components/confirmDiscard';
import { TextField } from '@/components/form/TextField';
import { showToast } from '@/components/showToast';
import { useSubmitHandler } from '@/hooks/useFormSubmission';
import { useDeclineCorrection } from '@/hooks/useShiftReviews';
import { t } from '@/i18n';
import { declineSchema } from '@/validators/shiftCorrection';

interface DeclineSheetProps {
  shiftId: string;
  requestId: string;
  isVisible: boolean;
  onClose(): void;
}

export function DeclineSheet({
  shiftId,
  requestId,
  isVisible,
  onClose,
}: DeclineSheetProps): ReactElement {
  const mutation = useDeclineCorrection(shiftId);
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { reason: '' } });
  const { isDirty } = form.formState;
  const { onSubmit, isSubmitting, errorMessage } = useSubmitHandler(form, async ({ reason }) => {
    await mutation.mutateAsync({ requestId, reason });
    showToast({ tone: 'success', message: t('shiftReviews.declined') });
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('shiftReviews.declineTitle')}
      subtitle={t('shiftReviews.declineHint')}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Button
          variant="danger"
          label={t('shiftReviews.declineTitle')}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('shiftReviews.form.reason')}
        multiline
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </BottomSheet>
  );
}

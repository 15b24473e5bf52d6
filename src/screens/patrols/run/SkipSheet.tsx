import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { TextField } from '@/components/form/TextField';
import { useSubmitHandler } from '@/hooks/useFormSubmission';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { skipSchema } from '@/validators/patrol';

const SUGGESTIONS = ['tag', 'access', 'safety', 'phone'] as const;

interface SkipSheetProps {
  isVisible: boolean;
  checkpointIndex: number;
  name?: string;
  onClose(): void;
}

/** Give it the `key` of `useSheet`. */
export function SkipSheet({
  isVisible,
  checkpointIndex,
  name,
  onClose,
}: SkipSheetProps): ReactElement {
  const { patrolRecorder } = useServices();
  const form = useForm({ resolver: zodResolver(skipSchema), defaultValues: { reason: '' } });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const { onSubmit, isSubmitting, errorMessage } = useSubmitHandler(form, async ({ reason }) => {
    await patrolRecorder.skipCheckpoint(checkpointIndex, reason);
    onClose();
  });
  const reasons = SUGGESTIONS.map((key) => t(`patrols.skip.suggestions.${key}`));
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('patrols.skip.action')}
      subtitle={name}
      onClose={onClose}
      footer={<Button label={t('patrols.skip.confirm')} isBusy={isSubmitting} onPress={onSubmit} />}
    >
      <Chips
        label={t('patrols.skip.suggestionsLabel')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={typedReason}
        onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('patrols.skip.reason')}
        hint={t('patrols.skip.hint')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </BottomSheet>
  );
}

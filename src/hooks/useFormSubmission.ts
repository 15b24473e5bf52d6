import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { confirmDiscard } from '@/components/confirmDiscard';
import { showErrorToast, showToast } from '@/components/showToast';
import { t } from '@/i18n';
import { ApiError, describeError } from '@/services/errors';
import type { SubmitOutcome } from '@/services/outbox/types';

const MAX_VISIBLE_FIELD_COUNT = 5;

export interface FormSubmission {
  onSubmit(): void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

export function showOutcome(outcome: SubmitOutcome, sentMessage: string): void {
  showToast(
    outcome.isSent
      ? { tone: 'success', message: sentMessage }
      : { tone: 'info', message: t('outbox.willSend') },
  );
}

/** Runs `save` with valid values. A refusal appears beside its field, and the input is kept. */
export function useSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): FormSubmission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveValues(values: Output): Promise<void> {
    setErrorMessage(null);
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.params.field : undefined;
      if (!isMounted.current) {
        // The form was closed before the response, and a refused write leaves no outbox entry.
        showErrorToast(error);
      } else if (typeof field === 'string' && field in form.getValues()) {
        form.setError(
          field as FieldPath<Values>,
          { message: describeError(error) },
          { shouldFocus: true },
        );
      } else {
        setErrorMessage(describeError(error));
      }
    }
  }

  const { isSubmitting, errors } = form.formState;
  const isLongForm = Object.keys(form.getValues()).length > MAX_VISIBLE_FIELD_COUNT;
  const mayHideError = isLongForm && Object.keys(errors).length > 0;
  return {
    onSubmit: () => void form.handleSubmit(saveValues)(),
    isSubmitting,
    errorMessage: errorMessage ?? (mayHideError ? t('forms.checkFields') : null),
  };
}

/** Asks before the screen is left while `hasEdits`. The returned function leaves without asking. */
export function useEditGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasEdits && !isLeaving, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // An effect, so that the guard above is lifted first.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setIsLeaving(true);
}

/** A form screen that saves through the outbox and then closes. Spread it into `FormScreen`. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { save, sentMessage }: { save(values: Output): Promise<SubmitOutcome>; sentMessage: string },
): FormSubmission & { offlineMessage: string; closeForm(): void } {
  const closeForm = useEditGuard(form.formState.isDirty);
  const submission = useSubmitHandler(form, async (values) => {
    showOutcome(await save(values), sentMessage);
    closeForm();
  });
  return { ...submission, offlineMessage: t('outbox.offlineForm'), closeForm };
}

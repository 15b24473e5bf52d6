import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDevice } from '@/device';
import { useFormSubmission, type FormSubmission } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { describeRefusal } from '@/services/errors';
import { submitWithCopy } from '@/services/files';
import { createRequest, type RequestDraft } from '@/services/operations/requests';
import type { OutboxEntry } from '@/services/outbox/types';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateSpan } from '@/utils/leaveDates';
import type { Reference } from '@/validators/references';

import { getRequestName } from '../requestLabels';

export interface RequestFormProps {
  employee: Reference;
  /** A queued request that the server refused. The form corrects and replaces it. */
  refusedEntry?: OutboxEntry<RequestDraft>;
}

type Payload = RequestDraft['payload'];

/** The refused input, which is of the form's `type`. */
export function getRefusedPayload<Type extends Payload['type']>(
  type: Type,
  refusedEntry: RequestFormProps['refusedEntry'],
): Extract<Payload, { type: Type }> | undefined {
  const payload = refusedEntry?.payload.payload;
  return payload?.type === type ? (payload as Extract<Payload, { type: Type }>) : undefined;
}

function describePayload(payload: Payload): string {
  switch (payload.type) {
    case 'leave':
      return formatDateSpan(payload.startDate, payload.endDate);
    case 'advance':
      return `${payload.amount} ${payload.currency ?? ''}`.trim();
    case 'resignation':
      return t('requests.lastDayOn', { date: formatDate(payload.lastWorkingDay) });
    default:
      return formatDate(payload.date);
  }
}

/** Spread the result into `FormScreen`. */
export function useRequestSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  refusedEntry: RequestFormProps['refusedEntry'],
  buildDraft: (values: Output) => Omit<RequestDraft, 'id'>,
): FormSubmission & { offlineMessage: string; submitLabel: string } {
  const { fileStore } = useDevice();
  const outbox = useOutbox();
  const { employeeId } = useAccount();
  const [id] = useState(() => refusedEntry?.payload.id ?? randomUUID());

  const submission = useFormSubmission(form, {
    async save(values) {
      const draft = { ...buildDraft(values), id };
      const { employee, payload } = draft;
      const label = {
        title: getRequestName(payload),
        detail: joinDetails(employee.id !== employeeId && employee.name, describePayload(payload)),
      };
      const outcome = await (draft.photo
        ? submitWithCopy(draft.photo, fileStore, (photo) =>
            outbox.submitEntry(createRequest, { ...draft, photo }, label),
          )
        : outbox.submitEntry(createRequest, draft, label));
      if (refusedEntry) await outbox.discardEntry(refusedEntry);
      return outcome;
    },
    sentMessage: t('requests.form.sent'),
  });

  const { isDirty, isSubmitted } = form.formState;
  const refusal = isDirty || isSubmitted ? undefined : refusedEntry?.refusal;
  return {
    ...submission,
    errorMessage: refusal ? describeRefusal(refusal) : submission.errorMessage,
    submitLabel: t('requests.form.send'),
  };
}

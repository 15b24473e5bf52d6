import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOutbox, useUnsentEntries } from '@/hooks/useOutbox';
import { useShiftReview } from '@/hooks/useShiftReviews';
import { useLatestShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { requestCorrection } from '@/services/operations/shiftReviews';
import { formatDate, getNow } from '@/utils/dates';
import { buildCorrectionValues, toCorrectionValues } from '@/validators/shiftCorrection';

import { CorrectionForm } from './CorrectionForm';

/** `entryId` names a refused outbox entry, which the new request replaces. */
type CorrectionRequestParams = { shiftId: string; entryId?: string };

export function CorrectionRequestScreen({
  route,
}: StaticScreenProps<CorrectionRequestParams>): ReactElement {
  const { shiftId, entryId } = route.params;
  const outbox = useOutbox();
  const { shift, query } = useLatestShift(shiftId);
  const request = useShiftReview(shiftId).data?.pendingRequest;
  const refusedEntry = useUnsentEntries(requestCorrection).find(({ id }) => id === entryId);

  if (!shift) {
    return (
      <Screen header={<ScreenHeader title={t('shiftReviews.request.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const label = {
    title: t('shiftReviews.request.label'),
    detail: `${shift.pointName} · ${formatDate(shift.date)}`,
  };
  return (
    <CorrectionForm
      variant="request"
      shift={shift}
      defaultValues={
        refusedEntry
          ? toCorrectionValues(refusedEntry.payload.body)
          : { ...buildCorrectionValues(shift, getNow(), request), reason: request?.reason ?? '' }
      }
      save={async (body) => {
        const outcome = await outbox.submitEntry(requestCorrection, { shiftId, body }, label);
        if (refusedEntry) await outbox.discardEntry(refusedEntry);
        return outcome;
      }}
    />
  );
}

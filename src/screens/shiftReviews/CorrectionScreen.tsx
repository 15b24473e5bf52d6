import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { useCorrectShift, useShiftReview } from '@/hooks/useShiftReviews';
import { useShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { getNow } from '@/utils/dates';
import { buildCorrectionValues } from '@/validators/shiftCorrection';

import { CorrectionForm } from './CorrectionForm';

export function CorrectionScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactElement {
  const { shiftId } = route.params;
  const query = useShift(shiftId);
  const request = useShiftReview(shiftId).data?.pendingRequest;
  const mutation = useCorrectShift(shiftId);
  return (
    <FormLoader title={t('shiftReviews.correction.title')} query={query}>
      {(shift) => (
        <CorrectionForm
          variant="correction"
          shift={shift}
          defaultValues={buildCorrectionValues(shift, getNow(), request)}
          save={async (body) => ({ isSent: true, result: await mutation.mutateAsync(body) })}
        />
      )}
    </FormLoader>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEditGuard, useSubmitHandler } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';
import type { ShiftSeriesRest, ShiftSummary } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';

import { BatchPreviewSheet } from './BatchPreviewSheet';
import { DeleteSeriesButton } from './DeleteSeriesButton';
import { ShiftFormFields, type ShiftFormState } from './ShiftFormFields';
import { useBatchPreview } from './useBatchPreview';

interface SeriesFormProps {
  form: ShiftFormState;
  shift: ShiftSummary;
  rest: ShiftSeriesRest;
  modeSwitch: ReactNode;
}

export function SeriesForm({ form, shift, rest, modeSwitch }: SeriesFormProps): ReactElement {
  const { sheet, openPreview } = useBatchPreview();
  const submission = useSubmitHandler(form, ({ employeeId, pointId, startTime, endTime }) =>
    openPreview({
      action: 'changeSeries',
      shiftId: shift.id,
      employeeId,
      pointId,
      startTime,
      endTime,
    }),
  );
  const closeForm = useEditGuard(form.formState.isDirty);
  return (
    <FormScreen
      {...submission}
      submitLabel={t('schedule.preview.open')}
      header={
        <ScreenHeader title={t('schedule.series.title')} subtitle={t('schedule.companyTime')} />
      }
    >
      {modeSwitch}
      <Banner
        icon="repeat"
        message={t('schedule.series.restHint', {
          name: shift.employeeName,
          count: rest.shiftCount,
          firstDate: formatDate(shift.date),
          lastDate: formatDate(rest.lastDate ?? shift.date),
        })}
      />
      <ShiftFormFields form={form} hasDate={false} />
      <DeleteSeriesButton shift={shift} count={rest.shiftCount} onDeleted={closeForm} />
      <BatchPreviewSheet key={sheet.key} sheet={sheet} onSaved={closeForm} />
    </FormScreen>
  );
}

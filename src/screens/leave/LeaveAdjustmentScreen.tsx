import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChipsField } from '@/components/form/ChipsField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEmployee } from '@/hooks/useEmployees';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useLeaveBalance } from '@/hooks/useLeave';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { createLeaveAdjustment } from '@/services/operations/leave';
import { joinDetails } from '@/utils/joinDetails';
import { formatDayChange } from '@/utils/leaveDates';
import { ADJUSTMENT_DIRECTIONS, adjustmentSchema, getDayChange } from '@/validators/leave';

import { AdjustmentPreviewCard } from './AdjustmentPreviewCard';

export function LeaveAdjustmentScreen({
  route,
}: StaticScreenProps<{ employeeId: string; year: number }>): ReactElement {
  const { employeeId, year } = route.params;
  const outbox = useOutbox();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { direction: 'add' as const, days: '', year: String(year), reason: '' },
  });
  const { control } = form;
  const employeeName = useEmployee(employeeId).data?.fullName;
  const [direction, days, chosenYear] = useWatch({ control, name: ['direction', 'days', 'year'] });
  const balance = useLeaveBalance(employeeId, Number(chosenYear)).data;
  const title = t('leave.adjustments.new');

  const submission = useFormSubmission(form, {
    save: (fields) =>
      outbox.submitEntry(
        createLeaveAdjustment,
        { ...fields, id, employeeId },
        { title, detail: joinDetails(employeeName, formatDayChange(fields.days)) },
      ),
    sentMessage: t('leave.adjustments.saved'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={employeeName} />}
    >
      <SegmentedField
        isLabelHidden
        control={control}
        name="direction"
        label={t('leave.adjustments.direction')}
        options={ADJUSTMENT_DIRECTIONS.map((value) => ({
          value,
          label: t(`leave.adjustments.directions.${value}`),
        }))}
      />
      <ChipsField
        control={control}
        name="year"
        label={t('leave.adjustments.year')}
        options={[year - 1, year, year + 1].map(String).map((value) => ({ value, label: value }))}
      />
      <TextField
        control={control}
        name="days"
        label={t('leave.adjustments.days')}
        inputMode="decimal"
      />
      {balance && (
        <AdjustmentPreviewCard
          remainingDays={balance.remaining}
          dayChange={getDayChange(direction, days)}
        />
      )}
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('requests.form.reason')}
        placeholder={t('leave.adjustments.reasonPlaceholder')}
      />
    </FormScreen>
  );
}

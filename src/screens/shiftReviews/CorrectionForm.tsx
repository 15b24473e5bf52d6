import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormScreen } from '@/components/FormScreen';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';
import { ShiftFacts } from '@/screens/shifts/ShiftFacts';
import type { ShiftCorrectionCreate, ShiftSummary } from '@/services/generated/api';
import type { SubmitOutcome } from '@/services/outbox/types';
import { formatDate } from '@/utils/dates';
import { endsNextDay } from '@/utils/plannedTimes';
import { correctionSchema, type CorrectionValues } from '@/validators/shiftCorrection';

interface CorrectionFormProps {
  /** A manager's correction, or an employee's request for one. */
  variant: 'correction' | 'request';
  shift: ShiftSummary;
  defaultValues: CorrectionValues;
  save(body: ShiftCorrectionCreate): Promise<SubmitOutcome>;
}

export function CorrectionForm({
  variant,
  shift,
  defaultValues,
  save,
}: CorrectionFormProps): ReactElement {
  const [id] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(correctionSchema), defaultValues });
  const { control } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const submission = useFormSubmission(form, {
    save: (fields) => save({ ...fields, id }),
    sentMessage: t(`shiftReviews.${variant}.sent`),
  });

  return (
    <FormScreen
      {...submission}
      // Only a request goes through the outbox.
      offlineMessage={
        variant === 'request' ? submission.offlineMessage : t('failures.needsConnection')
      }
      submitLabel={t(`shiftReviews.${variant}.submit`)}
      header={
        <ScreenHeader
          title={t(`shiftReviews.${variant}.title`)}
          subtitle={`${formatDate(shift.date)} · ${shift.employeeName}`}
        />
      }
    >
      <Row>
        <TimeField control={control} name="startTime" label={t('shiftReviews.form.start')} />
        <TimeField
          control={control}
          name="endTime"
          label={t('shiftReviews.form.end')}
          placeholder={t('shiftReviews.form.stillWorking')}
          hint={
            endTime && endsNextDay(startTime, endTime) ? t('shiftReviews.form.nextDay') : undefined
          }
          isClearable={!shift.clockOutAt && shift.status !== 'missed'}
        />
      </Row>
      {endTime ? (
        <TextField
          control={control}
          name="breakMinutes"
          label={t('shiftReviews.form.breakMinutes')}
          keyboardType="number-pad"
        />
      ) : null}
      <TextField
        control={control}
        name="reason"
        label={t('shiftReviews.form.reason')}
        placeholder={t('shiftReviews.form.reasonPlaceholder')}
        multiline
      />
      <Banner tone="accent" message={t(`shiftReviews.${variant}.note`)} />
      <Section label={t('shiftReviews.form.recorded')}>
        <ShiftFacts shift={shift} />
      </Section>
    </FormScreen>
  );
}

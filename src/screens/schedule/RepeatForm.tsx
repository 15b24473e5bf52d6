import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { PointField } from '@/components/form/PointField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TimeField } from '@/components/form/TimeField';
import { UnitField } from '@/components/form/UnitField';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';
import type { RepeatPlan } from '@/services/generated/api';
import { formatDuration } from '@/utils/dates';
import { countPlannedMinutes, endsNextDay } from '@/utils/plannedTimes';
import { AUDIENCES, type RepeatValues } from '@/validators/shiftBatch';

import { BatchFormScreen } from './BatchFormScreen';
import { PatternFields } from './PatternFields';
import { PeopleField } from './PeopleField';

const AUDIENCE_OPTIONS = AUDIENCES.map((value) => ({
  value,
  label: t(`schedule.repeat.audiences.${value}`),
}));

interface RepeatFormProps {
  form: UseFormReturn<RepeatValues, unknown, RepeatPlan>;
  modeSwitch: ReactNode;
}

function describeLength(startTime: string, endTime: string): string {
  const duration = formatDuration(countPlannedMinutes(startTime, endTime));
  return t(`schedule.repeat.${endsNextDay(startTime, endTime) ? 'overnight' : 'sameDay'}`, {
    duration,
  });
}

export function RepeatForm({ form, modeSwitch }: RepeatFormProps): ReactElement {
  const { control, clearErrors } = form;
  const [audience, pattern, startTime, endTime] = useWatch({
    control,
    name: ['audience', 'pattern', 'startTime', 'endTime'],
  });

  // A field that these choices hide must not keep its error.
  useEffect(() => clearErrors(['employees', 'department']), [clearErrors, audience]);
  useEffect(() => clearErrors(['weekdays', 'lastDate']), [clearErrors, pattern]);

  return (
    <BatchFormScreen
      form={form}
      header={
        <ScreenHeader title={t('schedule.repeat.title')} subtitle={t('schedule.companyTime')} />
      }
    >
      {modeSwitch}
      <SegmentedField
        control={control}
        name="audience"
        label={t('schedule.repeat.audience')}
        hint={audience === 'everyone' ? t('schedule.repeat.everyoneHint') : undefined}
        options={AUDIENCE_OPTIONS}
      />
      {audience === 'people' && <PeopleField control={control} />}
      {audience === 'department' && (
        <UnitField
          control={control}
          kind="department"
          name="department"
          label={t('schedule.department')}
        />
      )}
      <PointField control={control} name="point" label={t('schedule.point')} />
      <Field hint={describeLength(startTime, endTime)}>
        <Row>
          <TimeField control={control} name="startTime" label={t('schedule.start')} />
          <TimeField control={control} name="endTime" label={t('schedule.end')} />
        </Row>
      </Field>
      <PatternFields control={control} />
    </BatchFormScreen>
  );
}

import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { WeekdaysField } from '@/components/form/WeekdaysField';
import { Row } from '@/components/Row';
import { t } from '@/i18n';
import type { RepeatPlan } from '@/services/generated/api';
import { MAX_ROTATION_DAYS, PATTERNS, type RepeatValues } from '@/validators/shiftBatch';

const PATTERN_OPTIONS = PATTERNS.map((value) => ({
  value,
  label: t(`schedule.repeat.patterns.${value}`),
}));

const DAY_COUNT_OPTIONS = Array.from({ length: MAX_ROTATION_DAYS }, (_, index) => {
  const value = String(index + 1);
  return { value, label: value };
});

interface PatternFieldsProps {
  control: Control<RepeatValues, unknown, RepeatPlan>;
}

export function PatternFields({ control }: PatternFieldsProps): ReactElement {
  const [pattern, date] = useWatch({ control, name: ['pattern', 'date'] });
  const dayCountProps = { control, options: DAY_COUNT_OPTIONS };
  return (
    <>
      <SegmentedField
        control={control}
        name="pattern"
        label={t('schedule.repeat.pattern')}
        hint={pattern === 'rotation' ? t('schedule.repeat.rotationHint') : undefined}
        options={PATTERN_OPTIONS}
      />
      {pattern === 'weekdays' && (
        <WeekdaysField control={control} name="weekdays" label={t('schedule.repeat.weekdays')} />
      )}
      {pattern === 'rotation' && (
        <Row>
          <SelectField {...dayCountProps} name="daysOn" label={t('schedule.repeat.daysOn')} />
          <SelectField {...dayCountProps} name="daysOff" label={t('schedule.repeat.daysOff')} />
        </Row>
      )}
      {pattern === 'once' ? (
        <DateField control={control} name="date" label={t('schedule.date')} />
      ) : (
        <FieldRow>
          <DateField control={control} name="date" label={t('schedule.repeat.firstDate')} />
          <DateField
            control={control}
            name="lastDate"
            label={t('schedule.repeat.lastDate')}
            minimumDate={date}
          />
        </FieldRow>
      )}
    </>
  );
}

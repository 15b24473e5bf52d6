import type { ReactElement } from 'react';

import { Stepper } from '@/components/Stepper';
import { t } from '@/i18n';

import { formatPeriod, stepMonth, type PeriodUnit } from './periods';

interface PeriodStepperProps {
  unit?: PeriodUnit;
  month: string;
  onChange(month: string): void;
}

export function PeriodStepper({
  unit = 'month',
  month,
  onChange,
}: PeriodStepperProps): ReactElement {
  const period = { unit, month };
  return (
    <Stepper
      label={formatPeriod(period)}
      previousLabel={t(`reports.periods.${unit}.previous`)}
      nextLabel={t(`reports.periods.${unit}.next`)}
      onStep={(stepCount) => onChange(stepMonth(period, stepCount))}
    />
  );
}

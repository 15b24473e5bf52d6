import type { ReactElement } from 'react';

import { Stepper } from '@/components/Stepper';
import { t } from '@/i18n';

interface YearStepperProps {
  year: number;
  onChange(year: number): void;
}

export function YearStepper({ year, onChange }: YearStepperProps): ReactElement {
  return (
    <Stepper
      label={String(year)}
      previousLabel={t('leave.previousYear')}
      nextLabel={t('leave.nextYear')}
      onStep={(stepCount) => onChange(year + stepCount)}
    />
  );
}

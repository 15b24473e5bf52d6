import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useSeriesRest } from '@/hooks/useSchedule';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { shiftSchema, toShiftValues } from '@/validators/shift';

import { SeriesForm } from './SeriesForm';
import { ShiftForm } from './ShiftForm';

const SCOPES = ['single', 'rest'] as const;
const SCOPE_OPTIONS = SCOPES.map((value) => ({ value, label: t(`schedule.series.${value}`) }));

type Scope = (typeof SCOPES)[number];

/** Edits one shift or, if it has later shifts in its series, all of them. */
export function ShiftEditor({ shift: currentShift }: { shift: ShiftSummary }): ReactElement {
  // Edits are compared with the shift as it was opened, not with a refetched one.
  const [shift] = useState(currentShift);
  const [scope, setScope] = useState<Scope>('single');
  const form = useForm({ resolver: zodResolver(shiftSchema), defaultValues: toShiftValues(shift) });
  const rest = useSeriesRest(shift.id).data;
  const modeSwitch = (
    <SegmentedControl<Scope>
      label={t('schedule.series.scope')}
      options={SCOPE_OPTIONS}
      value={scope}
      onChange={setScope}
    />
  );

  if (rest && scope === 'rest') {
    return <SeriesForm form={form} shift={shift} rest={rest} modeSwitch={modeSwitch} />;
  }
  const hasLaterShifts = rest !== undefined && rest.shiftCount > 1;
  return <ShiftForm form={form} shift={shift} modeSwitch={hasLaterShifts && modeSwitch} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import { shiftSchema, type ShiftValues } from '@/validators/shift';
import { buildRepeatValues, repeatSchema } from '@/validators/shiftBatch';

import { RepeatForm } from './RepeatForm';
import { ShiftForm } from './ShiftForm';

const MODES = ['single', 'repeat'] as const;
const MODE_OPTIONS = MODES.map((value) => ({ value, label: t(`schedule.modes.${value}`) }));

type Mode = (typeof MODES)[number];

/** Plans one shift or many. What is entered for one is carried over to the other. */
export function ShiftPlanner({ defaultValues }: { defaultValues: ShiftValues }): ReactElement {
  const [mode, setMode] = useState<Mode>('single');
  const singleForm = useForm({ resolver: zodResolver(shiftSchema), defaultValues });
  const repeatForm = useForm({
    resolver: zodResolver(repeatSchema),
    defaultValues: buildRepeatValues(defaultValues),
  });

  function switchMode(nextMode: Mode): void {
    if (nextMode === mode) return;
    const { employee, ...singleValues } = singleForm.getValues();
    const repeatValues = repeatForm.getValues();
    if (nextMode === 'repeat') {
      const isGroup = repeatValues.employees.length > 1;
      const employees = employee && !isGroup ? [employee] : repeatValues.employees;
      repeatForm.reset(
        { ...repeatValues, ...singleValues, employees },
        { keepDefaultValues: true },
      );
    } else {
      const { employees, point, date, startTime, endTime } = repeatValues;
      singleForm.reset(
        { employee: employees[0] ?? employee, point, date, startTime, endTime },
        { keepDefaultValues: true },
      );
    }
    setMode(nextMode);
  }

  const modeSwitch = (
    <SegmentedControl
      label={t('schedule.mode')}
      options={MODE_OPTIONS}
      value={mode}
      onChange={switchMode}
    />
  );
  if (mode === 'repeat') return <RepeatForm form={repeatForm} modeSwitch={modeSwitch} />;
  return <ShiftForm form={singleForm} modeSwitch={modeSwitch} />;
}

import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { EmployeePickerSheet } from '@/components/form/EmployeePickerSheet';
import { PickerField } from '@/components/form/PickerField';
import { t } from '@/i18n';
import type { RepeatPlan } from '@/services/generated/api';
import type { Reference } from '@/validators/references';
import type { RepeatValues } from '@/validators/shiftBatch';

interface PeopleFieldProps {
  control: Control<RepeatValues, unknown, RepeatPlan>;
}

function describePeople([first, ...others]: Reference[]): string | undefined {
  if (!first || others.length === 0) return first?.name;
  return t('schedule.repeat.peopleValue', { name: first.name, count: others.length });
}

export function PeopleField({ control }: PeopleFieldProps): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'employees' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedule.repeat.people');
  return (
    <>
      <PickerField
        ref={ref}
        icon="people-outline"
        label={label}
        valueLabel={describePeople(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <EmployeePickerSheet
        isMultiple
        title={label}
        isVisible={isOpen}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

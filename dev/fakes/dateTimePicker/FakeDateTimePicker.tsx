import { isMatch } from 'date-fns/isMatch';
import { useState, type ReactElement } from 'react';

import { Input } from '@/components/form/Input';
import type { DateTimePickerProps } from '@/device';
import { PickerSheet } from '@/device/native/dateTimePicker/PickerSheet';
import { VALUE_FORMATS } from '@/device/native/dateTimePicker/valueFormats';

import { CalendarGrid } from './CalendarGrid';
import { TimeGrid } from './TimeGrid';

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const [text, setText] = useState(value);

  function isSelectable(candidate: string): boolean {
    const pattern = VALUE_FORMATS[mode];
    if (candidate.length !== pattern.length || !isMatch(candidate, pattern)) return false;
    if (mode === 'time') return true;
    return candidate >= (minimumDate ?? candidate) && candidate <= (maximumDate ?? candidate);
  }

  const isValid = isSelectable(text);
  const gridValue = isValid ? text : value;
  return (
    <PickerSheet
      title={title}
      canConfirm={isValid}
      onConfirm={() => onConfirm(text)}
      onDismiss={onDismiss}
    >
      <Input
        aria-label={`Pick a ${mode}`}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        placeholder={VALUE_FORMATS[mode].toUpperCase()}
        hasError={!isValid}
        value={text}
        onChangeText={setText}
      />
      {mode === 'date' ? (
        <CalendarGrid
          key={gridValue.slice(0, 'yyyy-MM'.length)}
          value={gridValue}
          isSelectable={isSelectable}
          onChange={setText}
        />
      ) : (
        <TimeGrid value={gridValue} onChange={setText} />
      )}
    </PickerSheet>
  );
}

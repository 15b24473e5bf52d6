import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Field } from '@/components/form/Field';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { WeekdaysField } from '@/components/form/WeekdaysField';
import { useDevice } from '@/device';
import { t } from '@/i18n';
import { MAX_START_TIME_COUNT, type RouteControl } from '@/validators/patrol';

const FIRST_START_TIME = '22:00';

function StartTimesField({ control }: { control: RouteControl }): ReactElement {
  const { DateTimePicker } = useDevice();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'startTimes' });
  const [isPicking, setIsPicking] = useState(false);
  const times = field.value;

  function addTime(time: string): void {
    setIsPicking(false);
    field.onChange([...new Set([...times, time])].sort());
  }

  return (
    <>
      <Field
        ref={ref}
        label={t('patrols.form.startTimes')}
        hint={times.length > 0 ? t('patrols.form.startTimesHint') : undefined}
        error={fieldState.error?.message}
      >
        <Chips
          isMultiple
          label={t('patrols.form.startTimes')}
          options={times.map((time) => ({ value: time, label: time, icon: 'close' }))}
          value={times}
          onChange={field.onChange}
        />
      </Field>
      <Button
        variant="tinted"
        size="small"
        icon="time-outline"
        label={t('patrols.form.addStartTime')}
        isDisabled={times.length >= MAX_START_TIME_COUNT}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={t('patrols.form.addStartTime')}
          value={times.at(-1) ?? FIRST_START_TIME}
          onConfirm={addTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function ScheduleCard({ control }: { control: RouteControl }): ReactElement {
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  return (
    <Card>
      <SwitchField
        control={control}
        name="isScheduled"
        label={t('patrols.form.isScheduled')}
        hint={t('patrols.form.scheduleHint')}
      />
      {isScheduled && (
        <>
          <WeekdaysField control={control} name="weekdays" label={t('patrols.form.weekdays')} />
          <StartTimesField control={control} />
          <TextField
            control={control}
            name="windowMinutes"
            label={t('patrols.form.window')}
            hint={t('patrols.form.windowHint')}
            keyboardType="number-pad"
          />
        </>
      )}
    </Card>
  );
}

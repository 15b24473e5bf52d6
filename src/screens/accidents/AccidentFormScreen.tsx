import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutbox, useUnsentEntries } from '@/hooks/useOutbox';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { createAccident } from '@/services/operations/accidents';
import { formatDate, getNow, getToday } from '@/utils/dates';
import {
  accidentSchema,
  buildNewAccidentValues,
  SEVERITIES,
  toAccidentValues,
} from '@/validators/accident';

/** `entryId` names a refused outbox entry, which the new report replaces. */
type AccidentFormParams = { entryId?: string } | undefined;

export function AccidentFormScreen({ route }: StaticScreenProps<AccidentFormParams>): ReactElement {
  const outbox = useOutbox();
  const subtitle = t(useIsOnline() ? 'accidents.reportHint' : 'outbox.willSend');
  const { employeeId, fullName, role } = useAccount();
  const refusedEntry = useUnsentEntries(createAccident).find(
    (entry) => entry.id === route.params?.entryId,
  );
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(accidentSchema),
    defaultValues: refusedEntry
      ? toAccidentValues(refusedEntry.payload, refusedEntry.label.title)
      : buildNewAccidentValues(
          role === 'manager' ? null : { id: employeeId, name: fullName },
          getNow(),
        ),
  });
  const { control } = form;
  const severityValue = useWatch({ control, name: 'severity' });
  const severity = SEVERITIES.find((value) => value === severityValue);
  const submission = useFormSubmission(form, {
    async save(fields) {
      const label = {
        title: form.getValues('employee')?.name ?? fullName,
        detail: `${t('accidents.detailTitle')} · ${formatDate(fields.date)} ${fields.time}`,
      };
      const outcome = await outbox.submitEntry(createAccident, { ...fields, id }, label);
      if (refusedEntry) await outbox.discardEntry(refusedEntry);
      return outcome;
    },
    sentMessage: t('accidents.sent'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('accidents.send')}
      header={<ScreenHeader title={t('accidents.report')} subtitle={subtitle} />}
    >
      <Banner tone="warning" icon="call-outline" message={t('accidents.emergency')} />
      <EmployeeField control={control} name="employee" label={t('accidents.injured')} />
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={t('accidents.date')}
          maximumDate={getToday()}
        />
        <TimeField control={control} name="time" label={t('accidents.time')} />
      </FieldRow>
      <TextField
        control={control}
        name="location"
        label={t('accidents.location')}
        placeholder={t('accidents.locationPlaceholder')}
      />
      <ChipsField
        control={control}
        name="severity"
        label={t('accidents.severity')}
        hint={severity && t(`accidents.severityHints.${severity}`)}
        options={SEVERITIES.map((value) => ({ value, label: t(`accidents.severities.${value}`) }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('accidents.description')}
        multiline
      />
      <TextField
        control={control}
        name="witnesses"
        label={t('accidents.witnessesField')}
        hint={t('accidents.witnessesHint')}
        autoCapitalize="words"
        multiline
      />
    </FormScreen>
  );
}

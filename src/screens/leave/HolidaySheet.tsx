import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { createGuardedClose } from '@/components/confirmDiscard';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { showOutcome, useSubmitHandler } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { Holiday } from '@/services/generated/api';
import { deleteHoliday, saveHoliday } from '@/services/operations/leave';
import { formatDate } from '@/utils/dates';
import { holidaySchema } from '@/validators/leave';

function RemoveButton({ holiday, onDone }: { holiday: Holiday; onDone(): void }): ReactElement {
  const outbox = useOutbox();
  const { date, name } = holiday;
  const removal = useConfirmedAction({
    confirmation: {
      title: t('leave.holidays.deleteTitle', { name }),
      message: t('leave.holidays.deleteMessage'),
      confirmLabel: t('leave.holidays.delete'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        deleteHoliday,
        { date },
        { title: name, detail: t('leave.holidays.delete') },
      ),
    sentMessage: t('leave.holidays.deleted'),
    onDone,
  });
  return <Button variant="danger" label={t('leave.holidays.remove')} {...removal} />;
}

interface HolidaySheetProps {
  /** The holiday to rename or remove. Omit it to add one. */
  holiday?: Holiday;
  isVisible: boolean;
  onClose(): void;
  onSaved(holiday: Holiday): void;
}

/** Give it the `key` of `useSheet`. */
export function HolidaySheet({
  holiday,
  isVisible,
  onClose,
  onSaved,
}: HolidaySheetProps): ReactElement {
  const outbox = useOutbox();
  const form = useForm({
    resolver: zodResolver(holidaySchema),
    defaultValues: holiday ?? { date: '', name: '' },
  });
  const { isDirty } = form.formState;
  const { onSubmit, isSubmitting, errorMessage } = useSubmitHandler(form, async (fields) => {
    const label = { title: fields.name, detail: formatDate(fields.date) };
    showOutcome(await outbox.submitEntry(saveHoliday, fields, label), t('leave.holidays.saved'));
    onSaved(fields);
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(holiday ? 'leave.holidays.edit' : 'leave.holidays.new')}
      subtitle={holiday && formatDate(holiday.date)}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Row>
          {holiday && <RemoveButton holiday={holiday} onDone={onClose} />}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={onSubmit} />
        </Row>
      }
    >
      {!holiday && <DateField control={form.control} name="date" label={t('requests.form.date')} />}
      <TextField
        control={form.control}
        name="name"
        label={t('leave.holidays.name')}
        placeholder={t('leave.holidays.placeholder')}
        autoCapitalize="words"
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </BottomSheet>
  );
}

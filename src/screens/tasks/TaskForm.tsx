import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { FieldRow } from '@/components/form/FieldRow';
import { LocationField } from '@/components/form/LocationField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import { createTask, updateTask } from '@/services/operations/tasks';
import { taskSchema, type TaskFields, type TaskValues } from '@/validators/task';

interface TaskFormProps {
  /** The task to edit. Omit it to create one. */
  taskId?: string;
  /** The failed item that a new task follows up. */
  inspectionItemId?: string;
  defaultValues: TaskValues;
}

export function TaskForm({ taskId, inspectionItemId, defaultValues }: TaskFormProps): ReactElement {
  const title = t(taskId ? 'tasks.edit' : 'tasks.new');
  const form = useForm({ resolver: zodResolver(taskSchema), defaultValues });
  const { control } = form;
  const saveTask = useSaveRecord<TaskFields & { inspectionItemId?: string }>({
    create: createTask,
    update: updateTask,
    record: taskId ? { id: taskId, ...taskSchema.parse(defaultValues) } : undefined,
  });
  const submission = useFormSubmission(form, {
    save: (fields) =>
      saveTask({ ...fields, inspectionItemId }, { title: fields.title, detail: title }),
    sentMessage: t(taskId ? 'tasks.saved' : 'tasks.added'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={
        <ScreenHeader title={title} subtitle={inspectionItemId && t('tasks.fromFailedItem')} />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.fields.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        label={t('tasks.fields.description')}
        multiline
      />
      <EmployeeField control={control} name="assignee" label={t('tasks.fields.assignee')} />
      <FieldRow>
        <DateField control={control} name="dueDate" label={t('tasks.fields.dueDate')} />
        <TimeField control={control} name="dueTime" label={t('tasks.fields.dueTime')} />
      </FieldRow>
      <TextField
        control={control}
        name="locationName"
        label={t('tasks.fields.locationName')}
        placeholder={t('tasks.fields.locationNamePlaceholder')}
      />
      <LocationField control={control} name="position" label={t('tasks.fields.position')} />
    </FormScreen>
  );
}

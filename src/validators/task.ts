import { z } from 'zod';

import type { TaskDetail } from '@/services/generated/api';
import { addDaysToDate, formatTime, getDatePart } from '@/utils/dates';

import { choiceField, nameField, optionalFreeTextField, optionalNameField } from './fields';
import { EMPTY_POSITION, optionalPositionField, toPositionText } from './position';
import { referenceField } from './references';

export const taskSchema = z
  .object({
    title: nameField,
    description: optionalFreeTextField,
    assignee: referenceField,
    dueDate: choiceField,
    dueTime: choiceField,
    locationName: optionalNameField,
    position: optionalPositionField,
  })
  .transform(({ assignee, locationName, position, ...fields }) => ({
    ...fields,
    assigneeId: assignee.id,
    locationName: locationName || null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  }));

export type TaskValues = z.input<typeof taskSchema>;
export type TaskFields = z.output<typeof taskSchema>;

export function buildNewTaskValues(today: string): TaskValues {
  return {
    title: '',
    description: '',
    assignee: null,
    dueDate: addDaysToDate(today, 1),
    dueTime: '17:00',
    locationName: '',
    position: EMPTY_POSITION,
  };
}

export function toTaskValues(task: TaskDetail): TaskValues {
  return {
    title: task.title,
    description: task.description,
    assignee: { id: task.assigneeId, name: task.assigneeName },
    dueDate: getDatePart(task.dueAt),
    dueTime: formatTime(task.dueAt),
    locationName: task.locationName ?? '',
    position: toPositionText(task),
  };
}

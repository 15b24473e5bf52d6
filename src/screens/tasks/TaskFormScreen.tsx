import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { useTask } from '@/hooks/useTasks';
import { t } from '@/i18n';
import { getToday } from '@/utils/dates';
import { buildNewTaskValues, toTaskValues, type TaskValues } from '@/validators/task';

import { TaskForm } from './TaskForm';

type TaskFormParams =
  { taskId?: string; inspectionItemId?: string; values?: TaskValues } | undefined;

function TaskEditor({ taskId }: { taskId: string }): ReactElement {
  const query = useTask(taskId);
  return (
    <FormLoader title={t('tasks.edit')} query={query}>
      {(task) => <TaskForm taskId={taskId} defaultValues={toTaskValues(task)} />}
    </FormLoader>
  );
}

export function TaskFormScreen({ route }: StaticScreenProps<TaskFormParams>): ReactElement {
  const { taskId, inspectionItemId, values } = route.params ?? {};
  if (taskId) return <TaskEditor taskId={taskId} />;
  return (
    <TaskForm
      inspectionItemId={inspectionItemId}
      defaultValues={values ?? buildNewTaskValues(getToday())}
    />
  );
}

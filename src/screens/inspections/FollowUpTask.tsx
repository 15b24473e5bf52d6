import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { createTask } from '@/services/operations/tasks';

import { CreateTaskButton, type FailedItemProps } from './CreateTaskButton';

/** For managers: the task of a failed item, or the button that creates one. */
export function FollowUpTask({ inspection, item }: FailedItemProps): ReactElement {
  const { taskId, taskStatus } = item;
  const navigation = useNavigation();
  const hasUnsentTask = useUnsentEntries(createTask).some(
    ({ payload }) => payload.inspectionItemId === item.id,
  );

  if (taskId && taskStatus) {
    return (
      <Banner
        tone={taskStatus === 'done' ? 'success' : 'accent'}
        icon={taskStatus === 'done' ? 'checkmark' : 'flag-outline'}
        title={t(`inspections.result.taskStatuses.${taskStatus}`)}
        onPress={() => navigation.navigate('TaskDetail', { taskId })}
      />
    );
  }
  if (hasUnsentTask) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('inspections.result.taskStatuses.unsent')}
        onPress={() => navigation.navigate('PendingRecords')}
      />
    );
  }
  return <CreateTaskButton inspection={inspection} item={item} />;
}

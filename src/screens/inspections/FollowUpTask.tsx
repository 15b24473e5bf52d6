import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { InspectionDetail, InspectionItemDetail } from '@/services/generated/api';
import { createTask } from '@/services/operations/tasks';

interface FollowUpTaskProps {
  inspection: InspectionDetail;
  item: InspectionItemDetail;
}

/** For managers: the task of a failed item, or the button that opens one ready to save. */
export function FollowUpTask({ inspection, item }: FollowUpTaskProps): ReactElement {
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
  const values = {
    title: item.label,
    description: item.note,
    assignee: { id: inspection.employeeId, name: inspection.employeeName },
  };
  return (
    <Button
      variant="tinted"
      size="small"
      icon="add"
      label={t('inspections.result.createTask')}
      accessibilityLabel={t('inspections.result.createTaskFor', { label: item.label })}
      onPress={() => navigation.navigate('TaskForm', { inspectionItemId: item.id, values })}
    />
  );
}

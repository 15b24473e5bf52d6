import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { useIsManager } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTasks';
import { t } from '@/i18n';
import { describeError, isRefusal } from '@/services/errors';
import { setTaskStatus, updateTask } from '@/services/operations/tasks';

import { DeleteTaskButton } from './DeleteTaskButton';
import { TaskFacts } from './TaskFacts';
import { TaskStatusButton } from './TaskStatusButton';

function UnsentChangeBanner({ taskId }: { taskId: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const entries = [...useUnsentEntries(setTaskStatus), ...useUnsentEntries(updateTask)];
  const isWaiting = entries.some(
    ({ state, payload }) => state === 'local' && payload.id === taskId,
  );
  if (isOnline || !isWaiting) return null;
  return <Banner icon="cloud-upload-outline" title={t('outbox.willSend')} />;
}

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { taskId } = route.params;
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = useTask(taskId);
  // The task was deleted or reassigned while this screen showed it.
  const isUnavailable = isRefusal(query.error);
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('tasks.edit')}
      onPress={() => navigation.navigate('TaskForm', { taskId })}
    />
  );
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t('tasks.detailTitle')}
          trailing={isManager && query.data && editButton}
        />
      }
      footer={query.data && !isUnavailable && <TaskStatusButton task={query.data} />}
    >
      <QueryContent query={query}>
        {(task) => (
          <>
            {isUnavailable && <Banner tone="warning" message={describeError(query.error)} />}
            <UnsentChangeBanner taskId={taskId} />
            <TaskFacts task={task} />
            {isManager && <DeleteTaskButton task={task} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

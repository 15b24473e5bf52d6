import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { EmployeePickerSheet } from '@/components/form/EmployeePickerSheet';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useNow } from '@/hooks/useNow';
import { useAccount, useIsManager } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { useTasks } from '@/hooks/useTasks';
import { t } from '@/i18n';
import { PaneToolbar } from '@/screens/work/PaneToolbar';
import type { TaskDetail, TaskStatus } from '@/services/generated/api';
import { createTask, deleteTask, setTaskStatus, updateTask } from '@/services/operations/tasks';
import { getTaskPhase } from '@/utils/taskState';
import type { Reference } from '@/validators/references';

import { TaskRow } from './TaskRow';

const STATUSES: TaskStatus[] = ['open', 'done'];

function NoTasks({ status, onAdd }: { status: TaskStatus; onAdd?(): void }): ReactElement {
  const openMessage = t(onAdd ? 'tasks.empty.managerMessage' : 'tasks.empty.ownMessage');
  return (
    <EmptyState
      icon="flag-outline"
      title={t(`tasks.empty.${status}`)}
      message={status === 'open' ? openMessage : t('tasks.empty.doneMessage')}
      action={onAdd && status === 'open' ? { label: t('tasks.new'), onPress: onAdd } : undefined}
    />
  );
}

export function TasksPane(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { employeeId } = useAccount();
  const now = useNow();
  const assigneeSheet = useSheet();
  const [status, setStatus] = useState<TaskStatus>('open');
  const [assignee, setAssignee] = useState<Reference | null>(null);
  const query = useTasks({ status, assigneeId: isManager ? assignee?.id : employeeId });
  const addTask = (): void => navigation.navigate('TaskForm');

  function getSectionLabel(task: TaskDetail): string {
    const phase = getTaskPhase(task, now);
    return phase === 'done' ? '' : t(`tasks.groups.${phase}`);
  }

  const managerControls = (
    <>
      <IconButton
        icon="options-outline"
        label={t('tasks.filterByAssignee')}
        onPress={assigneeSheet.open}
      />
      <IconButton variant="primary" icon="add" label={t('tasks.add')} onPress={addTask} />
    </>
  );
  return (
    <>
      <PagedList
        query={query}
        renderItem={(task) => <TaskRow task={task} showsStatus={false} />}
        getSectionLabel={getSectionLabel}
        empty={<NoTasks status={status} onAdd={isManager ? addTask : undefined} />}
        header={
          <>
            <PaneToolbar trailing={isManager && managerControls}>
              <Chips<TaskStatus>
                label={t('tasks.statusFilter')}
                options={STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
                value={status}
                onChange={setStatus}
              />
            </PaneToolbar>
            {assignee && (
              <Banner
                tone="accent"
                icon="person-outline"
                title={t('tasks.assignedTo', { name: assignee.name })}
                action={{
                  label: t('tasks.clearFilter'),
                  accessibilityLabel: t('tasks.clearFilterLabel'),
                  onPress: () => setAssignee(null),
                }}
              />
            )}
            <UnsentEntries operations={[createTask, updateTask, deleteTask, setTaskStatus]} />
          </>
        }
      />
      <EmployeePickerSheet
        title={t('tasks.filterByAssignee')}
        isVisible={assigneeSheet.isVisible}
        value={assignee}
        onChange={setAssignee}
        onClose={assigneeSheet.close}
      />
    </>
  );
}

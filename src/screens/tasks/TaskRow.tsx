import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { TaskDetail } from '@/services/generated/api';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { getTaskPhase } from '@/utils/taskState';

import { PHASE_STYLES } from './phaseStyles';

interface TaskRowProps {
  task: TaskDetail;
  /** False in a list whose filter or section labels name the status. */
  showsStatus?: boolean;
}

/** Names the place of one's own task, and the assignee of someone else's. */
export function TaskRow({ task, showsStatus = true }: TaskRowProps): ReactElement {
  const navigation = useNavigation();
  const isOwn = useAccount().employeeId === task.assigneeId;
  const { icon, tone, status } = PHASE_STYLES[getTaskPhase(task, useNow())];
  const details = [formatDateTime(task.dueAt), isOwn ? task.locationName : task.assigneeName];
  return (
    <ListRow
      leading={<IconSquare icon={icon} tone={tone} />}
      title={task.title}
      subtitle={joinDetails(...details)}
      trailing={
        showsStatus &&
        status !== 'open' && <StatusPill label={t(`tasks.statuses.${status}`)} tone={tone} />
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}

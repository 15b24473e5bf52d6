import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PositionMap } from '@/components/PositionMap';
import { Section } from '@/components/Section';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { TaskDetail } from '@/services/generated/api';
import { formatDateTime } from '@/utils/dates';
import { getTaskPhase } from '@/utils/taskState';

import { PHASE_STYLES } from './phaseStyles';

export function TaskFacts({ task }: { task: TaskDetail }): ReactElement {
  const { lat, lng, locationName, completedAt } = task;
  const { icon, tone, status } = PHASE_STYLES[getTaskPhase(task, useNow())];
  const hasPosition = lat !== null && lng !== null;
  return (
    <>
      <Card>
        <StatusPill label={t(`tasks.statuses.${status}`)} tone={tone} icon={icon} />
        <Text role="heading" variant="heading">
          {task.title}
        </Text>
        {task.description ? <Text color="secondary">{task.description}</Text> : null}
      </Card>
      <ListCard>
        <ListRow
          leading={<IconSquare icon="calendar-outline" tone={completedAt ? 'neutral' : tone} />}
          title={formatDateTime(task.dueAt)}
          subtitle={t('tasks.due')}
        />
        {completedAt && (
          <ListRow
            leading={<IconSquare icon={icon} tone={tone} />}
            title={formatDateTime(completedAt)}
            subtitle={t('tasks.doneAt')}
          />
        )}
        <ListRow
          leading={<Avatar name={task.assigneeName} />}
          title={task.assigneeName}
          subtitle={t('tasks.assignedBy', { name: task.authorName })}
        />
      </ListCard>
      {(hasPosition || locationName) && (
        <Section label={t('tasks.location')}>
          {locationName && (
            <ListCard>
              <ListRow leading={<IconSquare icon="location-outline" />} title={locationName} />
            </ListCard>
          )}
          {hasPosition && (
            <PositionMap label={locationName ?? task.title} position={{ lat, lng }} />
          )}
        </Section>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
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
        <DetailRow label={t('tasks.due')} value={formatDateTime(task.dueAt)} />
        {completedAt && <DetailRow label={t('tasks.doneAt')} value={formatDateTime(completedAt)} />}
        {locationName && <DetailRow label={t('tasks.place')} value={locationName} />}
        <DetailRow label={t('tasks.fields.assignee')} value={task.assigneeName} />
        <DetailRow label={t('tasks.author')} value={task.authorName} />
      </ListCard>
      {lat !== null && lng !== null && (
        <Section label={t('tasks.location')}>
          <PositionMap label={locationName ?? task.title} position={{ lat, lng }} />
        </Section>
      )}
    </>
  );
}

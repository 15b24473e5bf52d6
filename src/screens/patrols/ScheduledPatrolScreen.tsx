import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { usePatrolRoutes, useScheduledPatrol } from '@/hooks/usePatrols';
import { t } from '@/i18n';
import type { ScheduledPatrolDetail } from '@/services/generated/api';
import { listCheckpointResults } from '@/services/patrols/localRun';
import { formatLongDate, formatTimeRange, getDatePart } from '@/utils/dates';

import { PatrolMap } from './PatrolMap';
import { RouteRow } from './RouteRow';
import { RunRow } from './RunRow';

const STATUS_TONES = { pending: 'info', started: 'success', missed: 'danger' } as const;

function PatrolContent({ patrol }: { patrol: ScheduledPatrolDetail }): ReactElement {
  const { status, startsAt, endsAt, runs, routeId } = patrol;
  const route = usePatrolRoutes().data?.routes.find(({ id }) => id === routeId);
  return (
    <>
      <Banner
        tone={STATUS_TONES[status]}
        title={t(`patrols.scheduled.statuses.${status}`)}
        message={t(`patrols.scheduled.messages.${status}`)}
      />
      <ListCard>
        <DetailRow
          label={t('patrols.scheduled.date')}
          value={formatLongDate(getDatePart(startsAt))}
        />
        <DetailRow
          label={t('patrols.scheduled.window')}
          value={formatTimeRange(startsAt, endsAt)}
        />
      </ListCard>
      {runs.length > 0 && (
        <Section label={t('patrols.title')}>
          <ListCard>
            {runs.map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
          </ListCard>
        </Section>
      )}
      {route && (
        <Section label={t('patrols.filters.route')}>
          <PatrolMap checkpoints={listCheckpointResults({ route })} />
          <ListCard>
            <RouteRow route={route} />
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function ScheduledPatrolScreen({
  route,
}: StaticScreenProps<{ scheduledPatrolId: string }>): ReactElement {
  const query = useScheduledPatrol(route.params.scheduledPatrolId);
  const title = t('patrols.scheduled.title');
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader title={query.data?.routeName ?? title} subtitle={query.data && title} />
      }
    >
      <QueryContent query={query}>{(patrol) => <PatrolContent patrol={patrol} />}</QueryContent>
    </Screen>
  );
}

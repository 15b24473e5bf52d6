import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { usePatrolRun } from '@/hooks/usePatrols';
import { t } from '@/i18n';
import type { PatrolRunDetail } from '@/services/generated/api';
import { findNextIndex } from '@/services/patrols/localRun';
import { formatDateTime, formatTime } from '@/utils/dates';

import { CheckpointResults } from './CheckpointResults';
import { describeRunTimes } from './describePatrol';
import { PatrolMap, usePatrolMapHeight } from './PatrolMap';
import { RunStatusPill } from './RunStatusPill';
import { TrackLegend } from './TrackLegend';

function describeTimes({ status, startedAt, endedAt, syncedAt }: PatrolRunDetail): string {
  if (endedAt) return describeRunTimes(startedAt, endedAt);
  return status === 'in_progress'
    ? t('patrols.runs.lastUpdate', { time: formatTime(syncedAt) })
    : t('patrols.runs.neverFinished');
}

function RunSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={usePatrolMapHeight()} radius="card" />
      <Skeleton height={64} radius="card" />
      <Skeleton height={76} radius="card" />
      <Skeleton height={180} radius="card" />
    </SkeletonGroup>
  );
}

function RunContent({ run }: { run: PatrolRunDetail }): ReactElement {
  const { checkpoints, track } = run;
  const isEnded = run.status !== 'in_progress';
  return (
    <>
      <PatrolMap
        checkpoints={checkpoints}
        track={track}
        nextIndex={isEnded ? undefined : findNextIndex(checkpoints)}
      />
      {track.length > 1 && <TrackLegend />}
      <ListCard>
        <ListRow
          leading={<Avatar name={run.employeeName} />}
          title={run.employeeName}
          subtitle={describeTimes(run)}
          trailing={<RunStatusPill status={run.status} />}
        />
      </ListCard>
      <CheckpointResults checkpoints={checkpoints} isEnded={isEnded} />
    </>
  );
}

export function PatrolRunDetailScreen({
  route,
}: StaticScreenProps<{ runId: string }>): ReactElement {
  const query = usePatrolRun(route.params.runId);
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={query.data?.routeName ?? t('patrols.runs.title')}
          subtitle={query.data && formatDateTime(query.data.startedAt)}
        />
      }
    >
      <QueryContent query={query} skeleton={<RunSkeleton />}>
        {(run) => <RunContent run={run} />}
      </QueryContent>
    </Screen>
  );
}

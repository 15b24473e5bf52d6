import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { usePatrolRoutes } from '@/hooks/usePatrols';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { PatrolRouteCheck, PatrolSchedule } from '@/services/generated/api';
import { listCheckpointResults } from '@/services/patrols/localRun';
import { formatDuration } from '@/utils/dates';

import { CheckpointNumber } from './CheckpointNumber';
import { DeleteRouteButton } from './DeleteRouteButton';
import { describeDays } from './describePatrol';
import { PatrolMap } from './PatrolMap';
import { StartPatrolButton } from './StartPatrolButton';

function ScheduleSection({ schedule }: { schedule: PatrolSchedule }): ReactElement {
  return (
    <Section label={t('patrols.routes.schedule')}>
      <ListCard>
        <DetailRow label={t('patrols.form.weekdays')} value={describeDays(schedule)} />
        <DetailRow label={t('patrols.form.startTimes')} value={schedule.startTimes.join(', ')} />
        <DetailRow
          label={t('patrols.scheduled.window')}
          value={formatDuration(schedule.windowMinutes)}
        />
      </ListCard>
    </Section>
  );
}

function RouteContent({ route }: { route: PatrolRouteCheck }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const reportParams = { routeId: route.id, routeName: route.name };
  return (
    <>
      <PatrolMap checkpoints={listCheckpointResults({ route })} />
      {isManager && (
        <ListCard>
          <ListRow
            leading={<IconSquare icon="document-text-outline" />}
            title={t('patrols.report.title')}
            subtitle={t('patrols.report.summary')}
            onPress={() => navigation.navigate('PatrolReport', reportParams)}
          />
        </ListCard>
      )}
      {route.schedule && <ScheduleSection schedule={route.schedule} />}
      <Section label={t('patrols.checkpoints.title')}>
        <ListCard>
          {route.checkpoints.map(({ name }, index) => (
            <ListRow key={index} leading={<CheckpointNumber index={index} />} title={name} />
          ))}
        </ListCard>
      </Section>
      {isManager && <DeleteRouteButton route={route} />}
    </>
  );
}

export function PatrolRouteScreen({
  route: { params },
}: StaticScreenProps<{ routeId: string }>): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = usePatrolRoutes();
  const route = query.data?.routes.find(({ id }) => id === params.routeId);

  if (!route) {
    return (
      <Screen header={<ScreenHeader title={t('patrols.routes.title')} />}>
        {query.isSuccess && query.fetchStatus === 'idle' ? (
          <EmptyState
            icon="map-outline"
            title={t('patrols.routes.goneTitle')}
            message={t('patrols.routes.goneMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={route.name}
          subtitle={t('patrols.checkpoints.count', { count: route.checkpoints.length })}
          trailing={
            isManager && (
              <IconButton
                icon="create-outline"
                label={t('patrols.form.edit')}
                onPress={() => navigation.navigate('PatrolRouteForm', params)}
              />
            )
          }
        />
      }
      footer={<StartPatrolButton route={route} />}
    >
      <RouteContent route={route} />
    </Screen>
  );
}

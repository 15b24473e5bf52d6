import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { pageStyles } from '@/components/pageStyles';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useActiveRun } from '@/hooks/useActivePatrol';
import { useDuePatrols, usePatrolRoutes } from '@/hooks/usePatrols';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import {
  createPatrolRoute,
  deletePatrolRoute,
  updatePatrolRoute,
} from '@/services/operations/patrols';

import { ActiveRunRow, DuePatrolRow } from './CurrentPatrolRows';
import { RouteRow } from './RouteRow';

function NoRoutes(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const addRoute = (): void => navigation.navigate('PatrolRouteForm');
  return (
    <EmptyState
      icon="map-outline"
      title={t('patrols.routes.emptyTitle')}
      message={t(isManager ? 'patrols.routes.emptyForManager' : 'patrols.routes.emptyForEmployee')}
      action={
        isManager
          ? { label: t('patrols.routes.addFirst'), icon: 'add', onPress: addRoute }
          : undefined
      }
    />
  );
}

export function RouteList({ header }: { header: ReactNode }): ReactElement {
  const query = usePatrolRoutes();
  const run = useActiveRun();
  const duePatrols = useDuePatrols();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={pageStyles.content}>
      {header}
      <UnsentEntries operations={[createPatrolRoute, updatePatrolRoute, deletePatrolRoute]} />
      {(run || duePatrols.length > 0) && (
        <Section label={t('patrols.routes.now')}>
          <ListCard>
            {run && <ActiveRunRow run={run} />}
            {duePatrols.map((patrol) => (
              <DuePatrolRow key={patrol.id} patrol={patrol} />
            ))}
          </ListCard>
        </Section>
      )}
      <QueryContent query={query}>
        {({ routes }) =>
          routes.length === 0 ? (
            <NoRoutes />
          ) : (
            <Section label={t('patrols.filters.allRoutes')}>
              <ListCard>
                {routes.map((route) => (
                  <RouteRow key={route.id} route={route} />
                ))}
              </ListCard>
            </Section>
          )
        }
      </QueryContent>
    </ScrollView>
  );
}

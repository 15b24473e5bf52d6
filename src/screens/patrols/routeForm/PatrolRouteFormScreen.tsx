import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePatrolRouteDetail } from '@/hooks/usePatrols';
import { t } from '@/i18n';

import { RouteForm } from './RouteForm';

function RouteEditor({ routeId }: { routeId: string }): ReactElement {
  const query = usePatrolRouteDetail(routeId);
  // A cached route can predate the last edit, and saving its checkpoints would undo that edit.
  const isOutdated = query.isFetching && !query.isFetchedAfterMount;
  if (query.data && !isOutdated) return <RouteForm route={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('patrols.form.edit')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function PatrolRouteFormScreen({
  route,
}: StaticScreenProps<{ routeId: string } | undefined>): ReactElement {
  return route.params ? <RouteEditor routeId={route.params.routeId} /> : <RouteForm />;
}

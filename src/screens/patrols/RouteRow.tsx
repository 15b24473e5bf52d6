import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import type { PatrolRouteCheck } from '@/services/generated/api';

import { describeDays } from './describePatrol';

export function RouteRow({ route }: { route: PatrolRouteCheck }): ReactElement {
  const navigation = useNavigation();
  const size = t('patrols.checkpoints.count', { count: route.checkpoints.length });
  return (
    <ListRow
      leading={<IconSquare icon="map-outline" />}
      title={route.name}
      subtitle={route.schedule ? `${size} · ${describeDays(route.schedule)}` : size}
      onPress={() => navigation.navigate('PatrolRoute', { routeId: route.id })}
    />
  );
}

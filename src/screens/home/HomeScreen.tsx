import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useHome } from '@/hooks/useHome';
import { usePreloadProfile } from '@/hooks/usePreloadProfile';
import { useIsManager } from '@/hooks/useServices';
import { PendingRecordsBanner, useHasPendingRecords } from '@/screens/outbox/PendingRecordsBanner';

import { EmployeeHome } from './EmployeeHome';
import { HomeHeader } from './HomeHeader';
import { ManagerHome } from './ManagerHome';

function HomeSkeleton(): ReactElement {
  const isManager = useIsManager();
  const tileHeight = isManager ? 112 : 74;
  return (
    <>
      {!isManager && <Skeleton height={180} radius="shiftCard" />}
      <Row>
        <Skeleton height={tileHeight} radius="card" />
        <Skeleton height={tileHeight} radius="card" />
        <Skeleton height={tileHeight} radius="card" />
      </Row>
      <ListSkeleton rowCount={isManager ? 6 : 3} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const query = useHome();
  const hasPendingRecords = useHasPendingRecords();
  usePreloadProfile();
  return (
    <Screen header={<HomeHeader />} hasOfflineBanner={!hasPendingRecords} onRefresh={query.refetch}>
      <PendingRecordsBanner />
      <QueryContent query={query} skeleton={<HomeSkeleton />}>
        {(home) => (home.manager ? <ManagerHome overview={home.manager} /> : <EmployeeHome />)}
      </QueryContent>
    </Screen>
  );
}

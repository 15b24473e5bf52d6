import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useHome } from '@/hooks/useHome';
import { usePreloadProfile } from '@/hooks/usePreloadProfile';
import { PendingRecordsBanner } from '@/screens/outbox/PendingRecordsBanner';

import { EmployeeHome } from './EmployeeHome';
import { HomeHeader } from './HomeHeader';
import { ManagerHome } from './ManagerHome';

export function HomeScreen(): ReactElement {
  const query = useHome();
  usePreloadProfile();
  const skeleton = (
    <>
      <Skeleton height={180} radius="shiftCard" />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen header={<HomeHeader />} onRefresh={query.refetch}>
      <PendingRecordsBanner />
      <QueryContent query={query} skeleton={skeleton}>
        {(home) => (home.manager ? <ManagerHome overview={home.manager} /> : <EmployeeHome />)}
      </QueryContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

export function ReportSkeleton(): ReactElement {
  const tileRow = (
    <Row>
      <Skeleton height={69} radius="card" />
      <Skeleton height={69} radius="card" />
    </Row>
  );
  return (
    <SkeletonGroup>
      {tileRow}
      {tileRow}
      <Skeleton height={222} radius="card" />
    </SkeletonGroup>
  );
}

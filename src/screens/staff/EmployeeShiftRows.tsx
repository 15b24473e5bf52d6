import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SectionRows } from '@/components/SectionRows';
import { useShifts } from '@/hooks/useShifts';

import { ShiftRow } from '../shifts/ShiftRow';

interface EmployeeShiftRowsProps {
  employeeId: string;
  fromDate: string;
  emptyTitle: string;
}

export function EmployeeShiftRows({
  emptyTitle,
  ...filters
}: EmployeeShiftRowsProps): ReactElement {
  return (
    <SectionRows
      query={useShifts(filters)}
      initialRowCount={3}
      renderItem={(shift) => <ShiftRow variant="own" shift={shift} />}
      empty={<EmptyState isCompact icon="calendar-outline" tone="neutral" title={emptyTitle} />}
    />
  );
}

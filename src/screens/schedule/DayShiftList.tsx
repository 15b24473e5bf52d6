import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { useScheduleShifts } from '@/hooks/useSchedule';
import { ShiftRow } from '@/screens/shifts/ShiftRow';

interface DayShiftListProps {
  selection: Parameters<typeof useScheduleShifts>[0];
  header: ReactNode;
  empty: ReactNode;
  /** Runs beside the list's own refetch. */
  onRefresh(): unknown;
}

export function DayShiftList({
  selection,
  onRefresh,
  ...listProps
}: DayShiftListProps): ReactElement {
  const query = useScheduleShifts(selection);
  return (
    <PagedList
      {...listProps}
      query={query}
      getSectionLabel={(shift) => shift.pointName}
      renderItem={(shift) => <ShiftRow shift={shift} variant="staff" showsPoint={false} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}

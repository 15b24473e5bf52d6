import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { useScheduleAbsences } from '@/hooks/useSchedule';
import { t } from '@/i18n';
import type { ScheduleAbsence } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';

interface DayAbsenceListProps {
  selection: Parameters<typeof useScheduleAbsences>[0];
  header: ReactNode;
  /** Runs beside the list's own refetch. */
  onRefresh(): unknown;
}

function describeAbsence({ leaveType, halfDay, lastDate }: ScheduleAbsence): string {
  const period = halfDay
    ? t(`schedule.halfDays.${halfDay}`)
    : t('schedule.awayUntil', { date: formatDate(lastDate) });
  return `${t(`schedule.absenceKinds.${leaveType ?? 'report'}`)} · ${period}`;
}

export function DayAbsenceList({
  selection,
  header,
  onRefresh,
}: DayAbsenceListProps): ReactElement {
  const query = useScheduleAbsences(selection);
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(absence) => (
        <ListRow
          leading={<Avatar name={absence.employeeName} />}
          title={absence.employeeName}
          subtitle={describeAbsence(absence)}
        />
      )}
      empty={
        <EmptyState
          icon="airplane-outline"
          title={t('schedule.nobodyAwayTitle')}
          message={t('schedule.nobodyAwayMessage')}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { StatTile } from '@/components/StatTile';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { formatHours } from '@/screens/reports/metrics';
import { getCurrentMonth } from '@/screens/reports/periods';
import { PeriodStepper } from '@/screens/reports/PeriodStepper';
import { getToday } from '@/utils/dates';

import { DayDetail } from './DayDetail';
import { MonthCalendar } from './MonthCalendar';
import { MonthTotals } from './MonthTotals';
import { ShiftsToReview } from './ShiftsToReview';
import { useTimesheet } from './useTimesheets';

/** `month` is `yyyy-MM`. The defaults are the user and the current month. */
type TimesheetScreenProps = StaticScreenProps<{ employeeId?: string; month?: string } | undefined>;

function TimesheetSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row>
        <Skeleton height={74} radius="card" />
        <Skeleton height={74} radius="card" />
        <Skeleton height={74} radius="card" />
      </Row>
      <Skeleton height={312} radius="card" />
    </SkeletonGroup>
  );
}

export function TimesheetScreen({ route }: TimesheetScreenProps): ReactElement {
  const account = useAccount();
  const employeeId = route.params?.employeeId ?? account.employeeId;
  const [month, setMonth] = useState(route.params?.month ?? getCurrentMonth);
  const [selectedDate, setSelectedDate] = useState(getToday);
  const query = useTimesheet(employeeId, month);
  const isOwn = employeeId === account.employeeId;
  const { summary, days } = query.data ?? {};
  const selectedDay =
    days?.find(({ date }) => date === selectedDate) ?? days?.find(({ state }) => state !== 'free');

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t(isOwn ? 'timesheets.mine' : 'timesheets.single')}
          subtitle={isOwn ? null : summary?.employeeName}
        />
      }
    >
      <PeriodStepper month={month} onChange={setMonth} />
      <QueryContent query={query} skeleton={<TimesheetSkeleton />}>
        {(timesheet) => (
          <>
            <Row>
              <StatTile
                figure={formatHours(timesheet.summary.workedMinutes)}
                label={t('timesheets.states.worked')}
              />
              <StatTile
                figure={formatHours(timesheet.summary.overtimeMinutes)}
                label={t('timesheets.states.overtime')}
              />
              <StatTile
                figure={timesheet.summary.leaveDays}
                label={t('reports.metrics.leaveDays.label')}
              />
            </Row>
            <MonthCalendar
              days={timesheet.days}
              selectedDate={selectedDay?.date}
              onSelect={setSelectedDate}
            />
            {selectedDay && <DayDetail day={selectedDay} />}
            <ShiftsToReview days={timesheet.days} />
            <MonthTotals summary={timesheet.summary} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

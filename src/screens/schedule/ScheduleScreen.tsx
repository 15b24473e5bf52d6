import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useScheduleWeek } from '@/hooks/useSchedule';
import { t } from '@/i18n';
import {
  createShift,
  deleteSeriesRest,
  deleteShift,
  updateShift,
} from '@/services/operations/shifts';
import { addDaysToDate, formatDate, formatLongDate, getToday } from '@/utils/dates';
import { DAYS_PER_WEEK, getWeekStart } from '@/utils/weeks';

import { DayAbsenceList } from './DayAbsenceList';
import { DayShiftList } from './DayShiftList';
import { DayViewSwitch, type DayView } from './DayViewSwitch';
import { NoShifts } from './NoShifts';
import { NO_FILTERS, ScheduleFilterBar } from './ScheduleFilterBar';
import { WeekStrip } from './WeekStrip';

type ScheduleParams = { date?: string } | undefined;

export function ScheduleScreen({ route }: StaticScreenProps<ScheduleParams>): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [date, setDate] = useState(route.params?.date ?? getToday);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [view, setView] = useState<DayView>('shifts');
  const departmentId = filters.department?.id;
  const pointId = filters.point?.id;
  const firstDate = getWeekStart(date);
  const week = useScheduleWeek({ firstDate, departmentId, pointId });
  const days = week.data?.days;

  function addShift(): void {
    navigation.navigate('ShiftForm', { date });
  }

  /** An empty week is offered as the target, and any other as the source. */
  function copyWeek(): void {
    const isEmpty = days?.every((day) => day.shiftCount === 0);
    const sourceDate = isEmpty ? addDaysToDate(firstDate, -DAYS_PER_WEEK) : firstDate;
    const targetDate = addDaysToDate(sourceDate, DAYS_PER_WEEK);
    navigation.navigate('CopyWeek', { sourceDate, targetDate, ...filters });
  }

  const listHeader = (
    <>
      <WeekStrip date={date} days={days} onChange={setDate} />
      <ScheduleFilterBar filters={filters} onChange={setFilters} />
      <DayViewSwitch day={days?.find((day) => day.date === date)} value={view} onChange={setView} />
      <UnsentEntries operations={[createShift, updateShift, deleteShift, deleteSeriesRest]} />
    </>
  );
  const headerButtons = (
    <>
      <IconButton icon="copy-outline" label={t('schedule.copy.title')} onPress={copyWeek} />
      <IconButton variant="primary" icon="add" label={t('schedule.add')} onPress={addShift} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('schedule.title')}
          subtitle={isNarrow ? formatDate(date) : formatLongDate(date)}
          trailing={headerButtons}
        />
      }
    >
      {view === 'absences' ? (
        <DayAbsenceList
          selection={{ date, departmentId }}
          header={listHeader}
          onRefresh={week.refetch}
        />
      ) : (
        <DayShiftList
          selection={{ date, departmentId, pointId, onlyNeedingCover: view === 'cover' }}
          header={listHeader}
          empty={
            <NoShifts
              isCoverView={view === 'cover'}
              isFiltered={Boolean(departmentId ?? pointId)}
              onClearFilters={() => setFilters(NO_FILTERS)}
              onAdd={addShift}
            />
          }
          onRefresh={week.refetch}
        />
      )}
    </Screen>
  );
}

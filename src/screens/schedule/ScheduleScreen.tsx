import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useShifts } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { ShiftRow } from '@/screens/shifts/ShiftRow';
import { createShift, deleteShift, updateShift } from '@/services/operations/shifts';
import { formatLongDate, formatTime, getToday } from '@/utils/dates';

import { DayStepper } from './DayStepper';

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const [date, setDate] = useState(getToday);
  const query = useShifts({ fromDate: date, toDate: date });
  const addShift = (): void => navigation.navigate('ShiftForm', { date });
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('schedule.title')}
          subtitle={formatLongDate(date)}
          trailing={
            <IconButton variant="primary" icon="add" label={t('schedule.add')} onPress={addShift} />
          }
        />
      }
    >
      <PagedList
        query={query}
        getSectionLabel={(shift) => t('schedule.from', { time: formatTime(shift.plannedStart) })}
        renderItem={(shift) => <ShiftRow shift={shift} variant="staff" />}
        header={
          <>
            <DayStepper date={date} onChange={setDate} />
            <UnsentEntries operations={[createShift, updateShift, deleteShift]} />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
            action={{ label: t('schedule.addFirst'), icon: 'add', onPress: addShift }}
          />
        }
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useHolidays } from '@/hooks/useLeave';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { Holiday } from '@/services/generated/api';
import { deleteHoliday, saveHoliday } from '@/services/operations/leave';
import { formatLongDate, getToday } from '@/utils/dates';
import { getYear } from '@/utils/leaveDates';

import { DateSquare } from './DateSquare';
import { HolidaySheet } from './HolidaySheet';
import { YearStepper } from './YearStepper';

export function HolidaysScreen(): ReactElement {
  const [year, setYear] = useState(() => getYear());
  const query = useHolidays(year);
  const sheet = useSheet<Holiday>();
  const addition = {
    label: t('leave.holidays.add'),
    icon: 'add',
    onPress: () => sheet.open(),
  } as const;

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t('leave.holidays.title')}
          subtitle={t('leave.holidays.subtitle')}
          trailing={<IconButton variant="primary" {...addition} />}
        />
      }
    >
      <YearStepper year={year} onChange={setYear} />
      <UnsentEntries operations={[saveHoliday, deleteHoliday]} />
      <QueryContent query={query}>
        {(holidays) =>
          holidays.length === 0 ? (
            <EmptyState
              icon="sunny-outline"
              title={t('leave.holidays.emptyTitle', { year })}
              message={t('leave.holidays.emptyMessage')}
              action={addition}
            />
          ) : (
            <ListCard>
              {holidays.map((holiday) => (
                <ListRow
                  key={holiday.date}
                  leading={
                    <DateSquare
                      date={holiday.date}
                      tone={holiday.date < getToday() ? 'neutral' : 'orange'}
                    />
                  }
                  title={holiday.name}
                  subtitle={formatLongDate(holiday.date)}
                  onPress={() => sheet.open(holiday)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      <HolidaySheet
        key={sheet.key}
        holiday={sheet.subject}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onSaved={({ date }) => setYear(getYear(date))}
      />
    </Screen>
  );
}

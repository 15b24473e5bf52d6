import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { TimesheetDay } from '@/services/generated/api';
import { formatDuration, formatLongDate } from '@/utils/dates';

import { DayShiftRow } from './DayShiftRow';
import { DAY_STATE_STYLES } from './dayStates';

export function DayDetail({ day }: { day: TimesheetDay }): ReactElement {
  return (
    <Section label={formatLongDate(day.date)}>
      {day.state === 'free' ? (
        <EmptyState
          isCompact
          icon="cafe-outline"
          tone="neutral"
          title={t('timesheets.states.free')}
          message={t('timesheets.freeMessage')}
        />
      ) : (
        <ListCard>
          {day.holidayName ? (
            <ListRow
              leading={<IconSquare {...DAY_STATE_STYLES.holiday} />}
              title={day.holidayName}
              subtitle={t('timesheets.states.holiday')}
            />
          ) : null}
          {day.absences.map(({ kind, halfDay }, index) => (
            <ListRow
              key={index}
              leading={<IconSquare {...DAY_STATE_STYLES.leave} />}
              title={t(kind === 'report' ? 'timesheets.reportDay' : `leave.names.${kind}`)}
              subtitle={t(halfDay ? `leave.halves.${halfDay}` : 'timesheets.allDay')}
            />
          ))}
          {day.shifts.map((shift) => (
            <DayShiftRow key={shift.id} shift={shift} />
          ))}
          {day.overtime.map(({ type, minutes }, index) => (
            <ListRow
              key={index}
              leading={<IconSquare {...DAY_STATE_STYLES.overtime} />}
              title={t('timesheets.overtimeOfType', { type: t(`requests.overtimeTypes.${type}`) })}
              subtitle={formatDuration(minutes)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

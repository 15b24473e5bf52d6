import type { ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { StatusPill } from '@/components/StatusPill';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { countMinutesBetween, formatDuration, formatTimeRange, getDatePart } from '@/utils/dates';
import { countBreakMinutes, countLateMinutes, countWorkedMinutes } from '@/utils/shiftState';

export function ShiftFacts({ shift }: { shift: ShiftSummary }): ReactElement {
  const now = useNow();
  const range = formatTimeRange(shift.plannedStart, shift.plannedEnd);
  const isOvernight = getDatePart(shift.plannedEnd) !== shift.date;
  const lateMinutes = countLateMinutes(shift);
  return (
    <ListCard>
      <DetailRow
        label={t('shifts.planned')}
        value={isOvernight ? t('shifts.nextDay', { range }) : range}
      />
      <DetailRow
        label={t('shifts.length')}
        value={formatDuration(countMinutesBetween(shift.plannedStart, shift.plannedEnd))}
      />
      {shift.clockInAt && (
        <DetailRow
          label={t('shifts.worked')}
          value={formatDuration(countWorkedMinutes(shift, now))}
        />
      )}
      {shift.clockInAt && (
        <DetailRow
          label={t('shifts.breaks')}
          value={formatDuration(countBreakMinutes(shift, now))}
        />
      )}
      {lateMinutes > 0 && (
        <DetailRow
          label={t('shifts.arrival')}
          value={
            <StatusPill
              tone="danger"
              label={t('shifts.lateBy', { duration: formatDuration(lateMinutes) })}
            />
          }
        />
      )}
    </ListCard>
  );
}

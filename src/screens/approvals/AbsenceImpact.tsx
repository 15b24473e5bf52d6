import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { AbsenceImpact, AffectedShift } from '@/services/generated/api';
import { formatRelativeDate, formatTimeRange, getDatePart } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateSpan } from '@/utils/leaveDates';

interface ImpactBannerProps {
  impact: AbsenceImpact;
  employeeName: string;
}

export function ImpactBanner({ impact, employeeName }: ImpactBannerProps): ReactElement {
  const { shifts, awayColleagues } = impact;
  const unlistedCount = impact.awayColleagueCount - awayColleagues.length;
  const sentences = [
    shifts.length > 0 && t('approvals.impact.shifts', { name: employeeName, count: shifts.length }),
    ...awayColleagues.map(({ fullName, firstDate, lastDate }) =>
      t('approvals.impact.colleagueAway', {
        name: fullName,
        dates: formatDateSpan(firstDate, lastDate),
      }),
    ),
    unlistedCount > 0 && t('approvals.impact.moreAway', { count: unlistedCount }),
  ].filter(Boolean);
  if (sentences.length === 0) {
    return <Banner tone="success" icon="calendar" message={t('approvals.impact.none')} />;
  }
  return <Banner tone="warning" icon="calendar" message={sentences.join(' ')} />;
}

export function AffectedShifts({ shifts }: { shifts: AffectedShift[] }): ReactElement | null {
  if (shifts.length === 0) return null;
  return (
    <Section label={t('approvals.impact.shiftsTitle')}>
      <ListCard>
        {shifts.map(({ id, pointName, plannedStart, plannedEnd }) => (
          <ListRow
            key={id}
            leading={<IconSquare size="small" icon="calendar-outline" tone="orange" />}
            title={formatRelativeDate(getDatePart(plannedStart))}
            subtitle={joinDetails(pointName, formatTimeRange(plannedStart, plannedEnd))}
          />
        ))}
      </ListCard>
    </Section>
  );
}

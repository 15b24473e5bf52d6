import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ShiftBatchPreview, ShiftConflict } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';

interface BatchSummaryProps {
  preview: ShiftBatchPreview;
  /** True for a change to existing shifts, which a conflict leaves as they are. */
  isChange: boolean;
}

/** One line for each conflict of the person. */
function describeConflicts(conflicts: ShiftConflict[], name: string): string {
  return conflicts
    .filter(({ employeeName }) => employeeName === name)
    .map(({ date, reason }) => `${formatDate(date)} · ${t(`schedule.preview.reasons.${reason}`)}`)
    .join('\n');
}

function Conflicts({ preview, isChange }: BatchSummaryProps): ReactElement {
  const { conflicts, conflictCount } = preview;
  const unlistedCount = conflictCount - conflicts.length;
  const names = [...new Set(conflicts.map(({ employeeName }) => employeeName))];
  return (
    <>
      <Banner
        tone="warning"
        message={t(`schedule.preview.${isChange ? 'unchanged' : 'skipped'}`, {
          count: conflictCount,
        })}
      />
      <ListCard>
        {names.map((name) => (
          <ListRow
            key={name}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={describeConflicts(conflicts, name)}
          />
        ))}
      </ListCard>
      {unlistedCount > 0 && (
        <Text variant="detail" color="secondary" align="center">
          {t('schedule.preview.moreConflicts', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}

export function BatchSummary({ preview, isChange }: BatchSummaryProps): ReactElement {
  const { shiftCount, employeeCount, conflictCount } = preview;
  if (shiftCount + conflictCount === 0) return <Banner message={t('schedule.preview.noShifts')} />;
  return (
    <>
      <Row>
        <StatTile figure={shiftCount} label={t('schedule.preview.shifts', { count: shiftCount })} />
        <StatTile
          figure={employeeCount}
          label={t('schedule.preview.people', { count: employeeCount })}
        />
        <StatTile
          figure={conflictCount}
          figureColor={conflictCount > 0 ? 'warning' : undefined}
          label={t('schedule.preview.conflicts', { count: conflictCount })}
        />
      </Row>
      {conflictCount > 0 ? (
        <Conflicts preview={preview} isChange={isChange} />
      ) : (
        <Banner tone="success" message={t('schedule.preview.noConflicts')} />
      )}
    </>
  );
}

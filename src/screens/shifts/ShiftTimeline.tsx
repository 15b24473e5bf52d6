import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useQueuedPunches } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { PUNCH_ICONS } from '@/screens/clock/methods';
import type { PunchKind, PunchSummary, ShiftDetail } from '@/services/generated/api';
import type { Tone } from '@/theme';
import { formatDateTime, formatTime } from '@/utils/dates';

const PUNCH_TONES: Record<PunchKind, Tone> = {
  in: 'success',
  breakIn: 'warning',
  breakOut: 'warning',
  out: 'accent',
};

function TimeText({ instant }: { instant: string }): ReactElement {
  return (
    <Text variant="rowTitle" isTabular>
      {formatTime(instant)}
    </Text>
  );
}

function PunchRow({ punch, isQueued }: { punch: PunchSummary; isQueued: boolean }): ReactElement {
  return (
    <ListRow
      leading={<IconSquare icon={PUNCH_ICONS[punch.kind]} tone={PUNCH_TONES[punch.kind]} />}
      title={t(`shifts.punches.${punch.kind}`)}
      subtitle={t(`clock.methods.${punch.method}.name`)}
      trailing={<TimeText instant={punch.at} />}
    >
      {(isQueued || punch.recordedOffline) && (
        <Text variant="detail" color="warning">
          {isQueued
            ? t('outbox.willSend')
            : t('shifts.receivedAt', { time: formatDateTime(punch.receivedAt) })}
        </Text>
      )}
    </ListRow>
  );
}

export function ShiftTimeline({ shift }: { shift: ShiftDetail }): ReactElement {
  const { punches } = shift;
  const queuedIds = useQueuedPunches().map((punch) => punch.id);
  return (
    <Section label={t(shift.corrected ? 'shifts.originalPunches' : 'shifts.timeline')}>
      {punches.length === 0 ? (
        <EmptyState
          isCompact
          icon="time-outline"
          title={t('shifts.noPunchesTitle')}
          message={t('shifts.noPunchesMessage')}
        />
      ) : (
        <ListCard>
          {punches.map((punch) => (
            <PunchRow key={punch.id} punch={punch} isQueued={queuedIds.includes(punch.id)} />
          ))}
          {shift.autoClosed && shift.clockOutAt && (
            <ListRow
              leading={<IconSquare icon="timer-outline" tone="neutral" />}
              title={t('shifts.autoClosed')}
              subtitle={t('shifts.noClockOut')}
              trailing={<TimeText instant={shift.clockOutAt} />}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}

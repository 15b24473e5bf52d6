import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusPill } from '@/components/StatusPill';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import type { ManagerOverview } from '@/services/generated/api';
import { countMinutesBetween, formatDuration, formatTime } from '@/utils/dates';

export function NeedsAttention({ overview }: { overview: ManagerOverview }): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const { notInShifts } = overview.attendance;
  if (notInShifts.length === 0) return null;
  return (
    <Section label={t('home.needsAttention')}>
      <ListCard>
        {notInShifts.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<Avatar name={shift.employeeName} />}
            title={shift.employeeName}
            subtitle={t('home.notInYet', {
              pointName: shift.pointName,
              time: formatTime(shift.plannedStart),
            })}
            trailing={
              <StatusPill
                tone="danger"
                label={formatDuration(Math.max(countMinutesBetween(shift.plannedStart, now), 0))}
              />
            }
            onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

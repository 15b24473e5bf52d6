import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { StatusPill } from '@/components/StatusPill';
import { useFlaggedShifts } from '@/hooks/useShiftReviews';
import { t } from '@/i18n';
import type { FlaggedShift } from '@/services/generated/api';
import { spacing } from '@/theme';
import { formatDuration, formatRelativeDate, formatTime } from '@/utils/dates';
import { countLateMinutes } from '@/utils/shiftState';

import { FLAG_TONES, listFlags } from './flags';

function FlaggedShiftRow({ shift }: { shift: FlaggedShift }): ReactElement {
  const navigation = useNavigation();
  const duration = formatDuration(countLateMinutes(shift));
  return (
    <ListRow
      leading={<Avatar name={shift.employeeName} />}
      title={shift.employeeName}
      subtitle={`${shift.pointName} · ${formatTime(shift.plannedStart)}`}
      trailing={
        <View style={styles.flags}>
          {listFlags(shift).map((flag) => (
            <StatusPill
              key={flag}
              tone={FLAG_TONES[flag]}
              label={t(`shiftReviews.flags.${flag}`, { duration })}
              style={styles.flag}
            />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

export function ShiftReviewsPane(): ReactElement {
  const query = useFlaggedShifts();
  return (
    <PagedList
      query={query}
      getSectionLabel={(shift) => formatRelativeDate(shift.date)}
      renderItem={(shift) => <FlaggedShiftRow shift={shift} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('shiftReviews.emptyTitle')}
          message={t('shiftReviews.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ flags: { gap: spacing.xs }, flag: { alignSelf: 'flex-end' } });

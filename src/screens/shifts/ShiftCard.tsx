import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { PunchControls } from '@/screens/clock/PunchControls';
import type { ShiftDetail } from '@/services/generated/api';
import { brandColors, radii, spacing } from '@/theme';
import {
  countMinutesBetween,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
} from '@/utils/dates';
import {
  countWorkedMinutes,
  getClockInOpening,
  getShiftPhase,
  type ShiftPhase,
} from '@/utils/shiftState';

import { ShiftProgress } from './ShiftProgress';

const PHASE_ICONS: Partial<Record<ShiftPhase, IconName>> = {
  working: 'ellipse',
  onBreak: 'cafe',
  completed: 'checkmark',
};

function describePhase(shift: ShiftDetail, phase: ShiftPhase, now: string): string {
  const minutesFromStart = Math.abs(countMinutesBetween(shift.plannedStart, now));
  if (phase === 'upcoming') return formatRelativeDate(shift.date);
  if (phase === 'open' || phase === 'overdue') {
    if (minutesFromStart === 0) return t('shifts.startsNow');
    return t(phase === 'open' ? 'shifts.startsIn' : 'shifts.startedAgo', {
      duration: formatDuration(minutesFromStart),
    });
  }
  return t(`shifts.phases.${phase}`);
}

interface ShiftCardProps {
  shift: ShiftDetail;
  onPress?(): void;
}

/** The live state of a shift, with the punch buttons when it is the user's own. */
export function ShiftCard({ shift, onPress }: ShiftCardProps): ReactElement {
  const now = useNow();
  const phase = getShiftPhase(shift, now);
  const isOwn = useAccount().employeeId === shift.employeeId;
  const rangeVariant = useIsNarrow() ? 'homeTitle' : 'shiftRange';

  const summary = (
    <>
      <View style={styles.header}>
        <StatusPill
          tone="onBrand"
          icon={PHASE_ICONS[phase]}
          label={describePhase(shift, phase, now)}
        />
        <View style={styles.point}>
          <Icon name="location-outline" size={14} color="onBrand" />
          <Text variant="label" color="onBrand" numberOfLines={2} style={styles.pointName}>
            {shift.pointName}
          </Text>
        </View>
      </View>
      <Text
        variant={shift.clockInAt ? 'timer' : rangeVariant}
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {shift.clockInAt
          ? formatDuration(countWorkedMinutes(shift, now))
          : formatTimeRange(shift.plannedStart, shift.plannedEnd)}
      </Text>
      {shift.clockInAt && <ShiftProgress shift={shift} clockInAt={shift.clockInAt} now={now} />}
      {isOwn && phase === 'upcoming' && (
        <Text variant="detail" color="onBrand">
          {t('shifts.opensAt', { time: formatTime(getClockInOpening(shift)) })}
        </Text>
      )}
    </>
  );

  return (
    <LinearGradient
      colors={[brandColors.primary, brandColors.deep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {onPress ? (
        <Touchable
          accessibilityHint={t('shifts.openDetail')}
          onPress={onPress}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {isOwn && <PunchControls shift={shift} now={now} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg + 2, borderRadius: radii.shiftCard },
  summary: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  point: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pointName: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, type ProgressSegment } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { ShiftDetail } from '@/services/generated/api';
import { brandColors, spacing } from '@/theme';
import { countMinutesBetween, formatDuration, formatTime } from '@/utils/dates';
import { countBreakMinutes, countWorkedMinutes } from '@/utils/shiftState';

interface ShiftProgressProps {
  shift: ShiftDetail;
  clockInAt: string;
  now: string;
}

/** One segment from each punch to the next: work after a clock-in or a break, else a break. */
function buildSegments({ shift, clockInAt, now }: ShiftProgressProps): ProgressSegment[] {
  // A correction gives the length of the breaks but not their times.
  if (shift.corrected) {
    return [
      { value: countWorkedMinutes(shift, now), color: brandColors.onPrimary },
      { value: countBreakMinutes(shift, now), color: brandColors.breakSegment },
    ];
  }
  const breakPunches = shift.punches.filter(
    ({ kind }) => kind === 'breakIn' || kind === 'breakOut',
  );
  const starts = [clockInAt, ...breakPunches.map((punch) => punch.at)];
  return starts.map((start, index) => ({
    value: countMinutesBetween(start, starts[index + 1] ?? shift.clockOutAt ?? now),
    color: index % 2 === 0 ? brandColors.onPrimary : brandColors.breakSegment,
  }));
}

export function ShiftProgress(props: ShiftProgressProps): ReactElement {
  const { shift, clockInAt, now } = props;
  const breakMinutes = countBreakMinutes(shift, now);
  const captionVariant = useIsNarrow() ? 'caption' : 'detail';
  const captions = [
    t('shifts.inAt', { time: formatTime(clockInAt) }),
    breakMinutes > 0 ? t('shifts.breakTotal', { duration: formatDuration(breakMinutes) }) : '',
    shift.clockOutAt
      ? t('shifts.outAt', { time: formatTime(shift.clockOutAt) })
      : t('shifts.endsAt', { time: formatTime(shift.plannedEnd) }),
  ];
  return (
    <View style={styles.container}>
      <ProgressBar
        label={t('shifts.progress', {
          worked: formatDuration(countWorkedMinutes(shift, now)),
          planned: formatDuration(countMinutesBetween(shift.plannedStart, shift.plannedEnd)),
        })}
        segments={buildSegments(props)}
        total={countMinutesBetween(clockInAt, shift.plannedEnd)}
        trackColor={brandColors.translucentBorder}
      />
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <Text key={index} variant={captionVariant} color="onBrand" isTabular>
            {caption}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

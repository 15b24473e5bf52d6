import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { ScheduleDay } from '@/services/generated/api';
import { radii, spacing, useTheme } from '@/theme';
import { formatLongDate, getToday } from '@/utils/dates';

/** Seven cells share one line, so their text cannot grow without limit. */
const CELL_TEXT = { maxFontSizeMultiplier: 1.3, numberOfLines: 1, adjustsFontSizeToFit: true };
const MARK_SIZE = 12;

interface DayCellProps {
  date: string;
  day: ScheduleDay | undefined;
  isSelected: boolean;
  onPress(): void;
}

function describeDay(date: string, day: ScheduleDay | undefined): string {
  return [
    formatLongDate(date),
    day && t('schedule.shiftCount', { count: day.shiftCount }),
    day?.needsCoverCount && t('schedule.needsCoverCount', { count: day.needsCoverCount }),
    day?.absentCount && t('schedule.absentCount', { count: day.absentCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

export function DayCell({ date, day, isSelected, onPress }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const isToday = date === getToday();
  const dayColor = isToday ? 'accent' : 'default';
  return (
    <Touchable
      aria-label={describeDay(date, day)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text {...CELL_TEXT} variant="tab" color={isSelected ? 'onAccent' : 'secondary'}>
        {format(parseISO(date), 'EEE')}
      </Text>
      <Text {...CELL_TEXT} variant="heading" color={isSelected ? 'onAccent' : dayColor} isTabular>
        {format(parseISO(date), 'd')}
      </Text>
      <View
        style={[
          styles.count,
          { backgroundColor: isSelected ? colors.surface : colors.tones.neutral.fill },
        ]}
      >
        <Text {...CELL_TEXT} variant="tab" color="neutral" isTabular>
          {day?.shiftCount ?? '–'}
        </Text>
      </View>
      <View style={styles.coverMark}>
        {day?.needsCoverCount ? (
          <Icon name="warning" size={MARK_SIZE} color={isSelected ? 'onAccent' : 'warning'} />
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 2,
    borderRadius: radii.field,
  },
  count: {
    minWidth: spacing.xxl,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  coverMark: { height: MARK_SIZE, justifyContent: 'center' },
});

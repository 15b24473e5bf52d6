import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useDevice } from '@/device';
import { t } from '@/i18n';
import type { ScheduleDay } from '@/services/generated/api';
import { sizes, spacing } from '@/theme';
import { addDaysToDate } from '@/utils/dates';
import { DAYS_PER_WEEK, formatWeek, listWeekDates } from '@/utils/weeks';

import { DayCell } from './DayCell';

interface WeekStripProps {
  date: string;
  /** Undefined until the week's counts have loaded. */
  days: ScheduleDay[] | undefined;
  onChange(date: string): void;
}

export function WeekStrip({ date, days, onChange }: WeekStripProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const isNarrow = useIsNarrow();
  const label = t('schedule.chooseDay');
  const value = formatWeek(date);
  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('schedule.previousWeek')}
          onPress={() => onChange(addDaysToDate(date, -DAYS_PER_WEEK))}
        />
        <Touchable
          aria-label={t('components.labelWithValue', { label, value })}
          onPress={() => setIsPicking(true)}
          style={styles.week}
        >
          <Icon name="calendar-outline" size={18} color="accent" />
          <Text variant="button" style={styles.weekLabel}>
            {value}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('schedule.nextWeek')}
          onPress={() => onChange(addDaysToDate(date, DAYS_PER_WEEK))}
        />
      </View>
      <View style={styles.row}>
        {listWeekDates(date).map((cellDate, index) => (
          <DayCell
            key={cellDate}
            date={cellDate}
            day={days?.[index]}
            isSelected={cellDate === date}
            onPress={() => onChange(cellDate)}
          />
        ))}
      </View>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={label}
          value={date}
          onConfirm={(pickedDate) => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 0 },
  // Seven touch targets need the whole width of a small phone.
  edgeToEdge: {
    marginHorizontal: -spacing.page,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  row: { flexDirection: 'row' },
  week: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  weekLabel: { flexShrink: 1 },
});

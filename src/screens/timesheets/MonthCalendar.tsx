import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { TimesheetDay } from '@/services/generated/api';
import { spacing } from '@/theme';
import { formatWeekday, WEEKDAYS } from '@/utils/weekdays';

import { DayCell } from './DayCell';
import { DAY_STATE_STYLES } from './dayStates';

const LEGEND_STATES = Object.keys(DAY_STATE_STYLES) as (keyof typeof DAY_STATE_STYLES)[];

/** A row for each week, indexed by ISO weekday. */
function groupByWeek(days: TimesheetDay[]): Map<number, TimesheetDay>[] {
  const weeks: Map<number, TimesheetDay>[] = [];
  for (const day of days) {
    const weekday = getISODay(parseISO(day.date));
    if (weekday === 1 || weeks.length === 0) weeks.push(new Map());
    weeks.at(-1)?.set(weekday, day);
  }
  return weeks;
}

interface MonthCalendarProps {
  days: TimesheetDay[];
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

export function MonthCalendar({ days, selectedDate, onSelect }: MonthCalendarProps): ReactElement {
  function renderDay(day: TimesheetDay | undefined): ReactElement | null {
    if (!day) return null;
    return (
      <DayCell
        day={day}
        isSelected={day.date === selectedDate}
        onPress={() => onSelect(day.date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tab"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </View>
      <View>
        {groupByWeek(days).map((week, index) => (
          <View key={index} style={styles.week}>
            {WEEKDAYS.map((weekday) => (
              <View key={weekday} style={styles.column}>
                {renderDay(week.get(weekday))}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATES.filter((state) => days.some((day) => day.state === state)).map((state) => (
          <View key={state} style={styles.legendItem}>
            <Icon
              name={DAY_STATE_STYLES[state].icon}
              size={13}
              color={DAY_STATE_STYLES[state].tone}
            />
            <Text variant="caption" color="secondary">
              {t(`timesheets.states.${state}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

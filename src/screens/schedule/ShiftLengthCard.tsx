import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useDurationText } from '@/hooks/useDurationText';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { addDaysToDate, formatDate } from '@/utils/dates';
import { endsNextDay } from '@/utils/plannedTimes';
import type { ShiftFields, ShiftValues } from '@/validators/shift';

interface ShiftLengthCardProps {
  control: Control<ShiftValues, unknown, ShiftFields>;
}

export function ShiftLengthCard({ control }: ShiftLengthCardProps): ReactElement {
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const isOvernight = endsNextDay(startTime, endTime);
  const duration = useDurationText({ date, startTime, endTime });
  return (
    <Card tone="accent" style={styles.card}>
      <View>
        <Text variant="detail" color="secondary">
          {t('schedule.length')}
        </Text>
        <Text variant="figure">{duration}</Text>
      </View>
      <View>
        <Text variant="detail" color="secondary" align="right">
          {t(isOvernight ? 'schedule.endsNextDay' : 'schedule.endsSameDay')}
        </Text>
        <Text variant="figure" color="accent" align="right">
          {formatDate(isOvernight ? addDaysToDate(date, 1) : date)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

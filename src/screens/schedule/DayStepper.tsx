import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDevice } from '@/device';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { addDaysToDate, formatRelativeDate } from '@/utils/dates';

interface DayStepperProps {
  date: string;
  onChange(date: string): void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('schedule.chooseDay');
  const value = formatRelativeDate(date);
  return (
    <Card style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('schedule.previousDay')}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <Touchable
        aria-label={t('components.labelWithValue', { label, value })}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <Icon name="calendar-outline" size={18} color="accent" />
        <Text variant="heading">{value}</Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('schedule.nextDay')}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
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
  stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

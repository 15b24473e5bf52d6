import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { formatPeriod, stepMonth, type PeriodUnit } from './periods';

interface PeriodStepperProps {
  unit?: PeriodUnit;
  month: string;
  onChange(month: string): void;
}

export function PeriodStepper({
  unit = 'month',
  month,
  onChange,
}: PeriodStepperProps): ReactElement {
  const period = { unit, month };
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`reports.periods.${unit}.previous`)}
        onPress={() => onChange(stepMonth(period, -1))}
      />
      <Text role="heading" aria-live="polite" variant="button" align="center" style={styles.label}>
        {formatPeriod(period)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`reports.periods.${unit}.next`)}
        onPress={() => onChange(stepMonth(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

interface YearStepperProps {
  year: number;
  onChange(year: number): void;
}

export function YearStepper({ year, onChange }: YearStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('leave.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="heading" aria-live="polite" isTabular>
        {year}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('leave.nextYear')}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import { useCardStyle } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** The current period, such as "January 2027". */
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep(stepCount: -1 | 1): void;
}

/** One bar, so that its left arrow is not mistaken for the back button above it. */
export function Stepper({ label, previousLabel, nextLabel, onStep }: StepperProps): ReactElement {
  return (
    <View style={[useCardStyle(), styles.bar]}>
      <IconButton
        variant="plain"
        color="accent"
        icon="chevron-back"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-live="polite" variant="button" align="center" style={styles.label}>
        {label}
      </Text>
      <IconButton
        variant="plain"
        color="accent"
        icon="chevron-forward"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  label: { flex: 1 },
});

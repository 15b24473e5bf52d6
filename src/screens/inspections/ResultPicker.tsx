import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { InspectionResult } from '@/services/generated/api';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { RESULT_STYLES } from './resultStyles';

const RESULTS: InspectionResult[] = ['pass', 'fail', 'na'];

interface ResultPickerProps {
  /** The accessible name of the group. */
  label: string;
  value: InspectionResult | null;
  onChange(result: InspectionResult): void;
}

export function ResultPicker({ label, value, onChange }: ResultPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {RESULTS.map((result) => {
        const { icon, tone } = RESULT_STYLES[result];
        const isSelected = result === value;
        const color = isSelected ? 'onAccent' : 'secondary';
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={t(`inspections.results.${result}`)}
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? colors.tones[tone].text : colors.mutedSurface },
            ]}
          >
            <Icon name={icon} size={18} color={color} />
            <Text variant="control" color={color}>
              {t(`inspections.results.${result}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.iconSquare,
  },
});

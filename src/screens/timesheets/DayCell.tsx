import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { TimesheetDay } from '@/services/generated/api';
import { radii, sizes, useTheme } from '@/theme';
import { formatLongDate, getToday } from '@/utils/dates';

import { DAY_STATE_STYLES } from './dayStates';

const ICON_SIZE = 12;

interface DayCellProps {
  day: TimesheetDay;
  isSelected: boolean;
  onPress(): void;
}

/** The fill shows the state, so today and the selection are rings. */
export function DayCell({ day, isSelected, onPress }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const stateStyle = day.state === 'free' ? null : DAY_STATE_STYLES[day.state];
  return (
    <Touchable
      aria-label={t('components.labelWithValue', {
        label: formatLongDate(day.date),
        value: t(`timesheets.states.${day.state}`),
      })}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          stateStyle && { backgroundColor: colors.tones[stateStyle.tone].fill },
          day.date === getToday() && { borderColor: colors.fieldBorder },
          isSelected && { borderColor: colors.accent },
        ]}
      >
        <Text
          isTabular
          variant="control"
          color={stateStyle?.tone ?? 'secondary'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.date.slice(-2))}
        </Text>
        <View style={styles.icon}>
          {stateStyle && <Icon name={stateStyle.icon} size={ICON_SIZE} color={stateStyle.tone} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.iconSquare,
  },
  icon: { height: ICON_SIZE + 1, justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';

import { ROW_INSET } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface PickerValueProps {
  /** The chosen value as users read it. */
  valueLabel?: string | null;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
}

/** The inside of a picker's box. */
export function PickerValue({
  valueLabel,
  placeholder = t('components.choose'),
  icon,
  hasChevron = true,
}: PickerValueProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} color="secondary" />}
      <Text color={valueLabel ? 'default' : 'secondary'} numberOfLines={2} style={styles.text}>
        {valueLabel || placeholder}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={18} color="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: ROW_INSET,
    paddingRight: spacing.sm + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, minWidth: 0 },
});

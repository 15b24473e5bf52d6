import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '@/theme';

interface FieldBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The bordered box of an input or a picker. */
export function FieldBox({
  hasError,
  isFocused,
  isDisabled,
  children,
}: FieldBoxProps): ReactElement {
  const { colors } = useTheme();
  const activeColor = hasError ? colors.tones.danger.text : colors.accent;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: isDisabled ? colors.mutedSurface : colors.surface,
          borderColor: hasError || isFocused ? activeColor : colors.fieldBorder,
        },
        isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
});

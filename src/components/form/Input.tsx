import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { inputTextStyle, sizes, spacing, useTheme } from '@/theme';

import { ROW_INSET } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { FieldBox } from './FieldBox';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  /** A plain `IconButton` or a unit at the end of the box. */
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** An unbound text box. Give it an `aria-label`. */
export function Input({ icon, trailing, hasError, style, ...props }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox hasError={hasError} isFocused={isFocused} isDisabled={props.editable === false}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="secondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          props.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: ROW_INSET },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: ROW_INSET,
    // FieldBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: {
    minHeight: 104,
    maxHeight: 208,
    paddingTop: ROW_INSET,
    paddingBottom: ROW_INSET,
    textAlignVertical: 'top',
  },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center', marginRight: spacing.xs },
});

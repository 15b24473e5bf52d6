import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, spacing, useTheme } from '@/theme';

import { getToneIcon } from '../Banner';
import { Icon } from '../Icon';
import { useToastStore, type TimedToast, type ToastOptions } from '../showToast';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useBottomBarHeight } from './bottomBars';
import { getTopLayerId, LayerContext, useLayerStore } from './layers';

const EXIT_DURATION_MS = 400;

function ToastCard({ tone, message }: ToastOptions): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[
        styles.card,
        {
          // A blue toast would look like a second main button.
          backgroundColor: tone === 'info' ? colors.text : colors.tones[tone].text,
          boxShadow: `0 8px 28px -10px ${colors.backdrop}`,
        },
      ]}
    >
      <Icon name={getToneIcon(tone)} color="onAccent" />
      <Text variant="control" color="onAccent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** The height of whatever is at the bottom edge: the bars, the keyboard and the safe area. */
function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const barHeight = useBottomBarHeight();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return Math.max(barHeight - insets.bottom, 0) + Math.max(keyboardHeight, insets.bottom);
}

function ActiveToast({ toast }: { toast: TimedToast }): ReactElement {
  const bottomClearance = useBottomClearance();

  useEffect(() => {
    let exitTimer: ReturnType<typeof setTimeout> | undefined;
    Toast.show({
      visibilityTime: Math.max(toast.expiresAtMs - Date.now(), 0),
      onHide: () => {
        exitTimer = setTimeout(() => useToastStore.setState({ toast: null }), EXIT_DURATION_MS);
      },
    });
    return () => clearTimeout(exitTimer);
  }, [toast]);

  return (
    // The library reads `bottomOffset` only in `show`, and the bars change as the user navigates.
    <View testID="toast-area" style={[styles.area, { bottom: bottomClearance }]}>
      <Toast
        type="card"
        config={{ card: () => <ToastCard {...toast} /> }}
        position="bottom"
        bottomOffset={spacing.md}
        avoidKeyboard={false}
      />
    </View>
  );
}

/** Each layer has an outlet, and the top layer's shows the toast. */
export function ToastOutlet(): ReactElement | null {
  const layerId = useContext(LayerContext);
  const isTopLayer = useLayerStore(({ layers }) => getTopLayerId(layers) === layerId);
  const toast = useToastStore((state) => state.toast);
  return toast && isTopLayer ? <ActiveToast toast={toast} /> : null;
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    // The toast slides out from behind the bars.
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg - 2,
    paddingRight: spacing.lg,
    borderRadius: radii.button,
  },
  message: { flexShrink: 1 },
});

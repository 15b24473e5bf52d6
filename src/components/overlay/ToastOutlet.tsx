import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, spacing, useTheme } from '@/theme';

import { getToneIcon } from '../Banner';
import { Icon } from '../Icon';
import { useToastStore, type TimedToast, type ToastOptions } from '../showToast';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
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
          backgroundColor: colors.tones[tone].text,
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

function ActiveToast({ toast }: { toast: TimedToast }): ReactElement {
  const insets = useSafeAreaInsets();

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
    <Toast
      type="card"
      config={{ card: () => <ToastCard {...toast} /> }}
      topOffset={insets.top + spacing.sm}
    />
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
  card: {
    // Narrow enough to leave a header's back button and last action uncovered.
    maxWidth: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg - 2,
    paddingRight: spacing.lg,
    borderRadius: radii.button,
  },
  message: { flexShrink: 1 },
});

import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { spacing, useTheme } from '@/theme';

import { getToneIcon } from '../Banner';
import { useCardStyle } from '../Card';
import { IconSquare } from '../IconSquare';
import { useToastStore, type ToastOptions } from '../showToast';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { getTopLayerId, LayerContext, useLayerStore } from './layers';

const VISIBILITY_MS = 3500;
const ERROR_VISIBILITY_MS = 6000;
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
        useCardStyle(),
        styles.card,
        { borderColor: colors.fieldBorder, boxShadow: `0 8px 28px -10px ${colors.backdrop}` },
      ]}
    >
      <IconSquare icon={getToneIcon(tone)} tone={tone} size="small" />
      <Text variant="control" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function ActiveToast({ toast }: { toast: ToastOptions }): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    let exitTimer: ReturnType<typeof setTimeout> | undefined;
    Toast.show({
      visibilityTime: toast.tone === 'danger' ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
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
    gap: spacing.sm + 2,
    padding: spacing.sm + 2,
    paddingRight: spacing.lg,
  },
  message: { flexShrink: 1 },
});

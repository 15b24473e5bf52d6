import { useContext, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

import { Button } from '../Button';
import { useCardStyle } from '../Card';
import { resolveConfirmation, useConfirmationStore } from '../confirmAction';
import { Text } from '../Text';
import { getTopLayerId, LayerContext, useLayerStore } from './layers';
import { ModalLayer } from './ModalLayer';

/** The app root and each sheet have an outlet, and the topmost of them shows the dialog. */
export function ConfirmationOutlet(): ReactElement | null {
  const layerId = useContext(LayerContext);
  const isTopmost = useLayerStore(
    ({ layers }) => getTopLayerId(layers.filter((layer) => layer.kind === 'sheet')) === layerId,
  );
  const { options, resolve } = useConfirmationStore();
  const cardStyle = useCardStyle();
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  if (!options) return null;
  return (
    <ModalLayer
      kind="dialog"
      isVisible={resolve !== null && isTopmost}
      progress={progress}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <View style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={options.title}
          style={[cardStyle, styles.dialog, transitionStyle]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
            <Text role="heading" variant="heading">
              {options.title}
            </Text>
            {options.message ? <Text color="secondary">{options.message}</Text> : null}
          </ScrollView>
          <View style={styles.group}>
            <Button
              label={options.confirmLabel}
              variant={options.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={options.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
            />
          </View>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  group: { gap: spacing.sm },
});

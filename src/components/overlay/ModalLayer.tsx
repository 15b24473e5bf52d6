import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { LayerContext, releaseLayer, requestLayer, useLayerStore, type Layer } from './layers';
import { ToastOutlet } from './ToastOutlet';

// Reanimated skips both transitions when the system asks for reduced motion.
const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180 };

interface ModalLayerProps {
  kind: Layer['kind'];
  isVisible: boolean;
  /** Animated by this component, from 0 (hidden) to 1 (shown). */
  progress: SharedValue<number>;
  onRequestClose(): void;
  onDismissed?(): void;
  children: ReactNode;
}

/** A modal with a backdrop. It waits for its layer and stays mounted until it has animated out. */
export function ModalLayer({
  kind,
  isVisible,
  progress,
  onRequestClose,
  onDismissed,
  children,
}: ModalLayerProps): ReactElement | null {
  const { colors } = useTheme();
  const id = useId();
  const parentId = useContext(LayerContext);
  const isPresented = useLayerStore(({ layers }) => layers.some((layer) => layer.id === id));
  const hasChild = useLayerStore(({ layers }) => layers.some((layer) => layer.parentId === id));
  const [needsLayer, setNeedsLayer] = useState(isVisible);
  if (isVisible && !needsLayer) setNeedsLayer(true);
  // Unmounting this layer would also unmount the one above it.
  const isExiting = !isVisible && needsLayer && !hasChild;

  const getDismissedHandler = useEffectEvent(() => onDismissed);
  useEffect(() => {
    if (!needsLayer) return;
    Keyboard.dismiss();
    requestLayer({ id, parentId, kind });
    return () => releaseLayer(id, getDismissedHandler());
  }, [needsLayer, id, parentId, kind]);

  useEffect(() => {
    if (isVisible && isPresented) progress.set(withTiming(1, ENTER_TIMING));
    if (isExiting) {
      progress.set(
        withTiming(0, EXIT_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setNeedsLayer, false);
        }),
      );
    }
  }, [isVisible, isPresented, isExiting, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  if (!isPresented) return null;
  const content = (
    <LayerContext value={id}>
      <GestureHandlerRootView
        // If flattened, it would get no escape gesture, and `inert` would remount nested modals.
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={[styles.root, !isVisible && !hasChild && styles.inert]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.root} />
        </Animated.View>
        {children}
        <ToastOutlet />
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </LayerContext>
  );
  // On iOS a Modal is a view controller, and dismissing one that still presents another dismisses
  // only that other one. Nested Modals that unmount together could leave an empty one that takes
  // every touch, so a nested layer is a plain view over the window.
  if (Platform.OS === 'ios' && parentId !== null) {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 }, inert: { pointerEvents: 'none' } });

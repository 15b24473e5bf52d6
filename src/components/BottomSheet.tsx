import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { t } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { Footer } from './Footer';
import { FieldScrollContent } from './form/FieldScrollContent';
import { IconButton } from './IconButton';
import { ConfirmationOutlet } from './overlay/ConfirmationOutlet';
import { ModalLayer } from './overlay/ModalLayer';
import { pageStyles } from './pageStyles';
import { Text } from './Text';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface BottomSheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose(): void;
  /** Runs once the sheet is gone. Open a system picker or share sheet here, not in `onClose`. */
  onDismissed?(): void;
  title: string;
  subtitle?: string | null;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false for a `PagedList`, which then fills a full-height sheet without padding. */
  isScrollable?: boolean;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

/**
 * To open one sheet over another, render it among the other's children. A sheet that is rendered
 * elsewhere waits until the open one has closed.
 */
export function BottomSheet({
  isVisible,
  onClose,
  onDismissed,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // The owner may keep the sheet open, for example to confirm dropping edits.
      dragOffset.set(withTiming(0));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));

  return (
    <ModalLayer
      kind="sheet"
      isVisible={isVisible}
      progress={progress}
      onRequestClose={onClose}
      onDismissed={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && pageStyles.fill,
            {
              paddingBottom: footer ? 0 : insets.bottom,
              backgroundColor: colors.background,
              borderColor: colors.border,
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
              <View style={styles.header}>
                <View style={pageStyles.fill}>
                  <Text role="heading" variant="screenTitle" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="detail" color="secondary" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              <FieldScrollContent scrollViewRef={scrollViewRef}>{children}</FieldScrollContent>
            </ScrollView>
          ) : (
            <View style={pageStyles.fill}>{children}</View>
          )}
          {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ConfirmationOutlet />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const PULSE_DURATION_MS = 1400;
const CIRCLE_SIZE = 96;

interface SignalStatusProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** Pulses while a sensor or the server is being waited for. */
  isWaiting?: boolean;
}

/** The progress or the result of a scan, large enough to read at arm's length. */
export function SignalStatus({
  icon,
  tone,
  title,
  message,
  isWaiting = false,
}: SignalStatusProps): ReactElement {
  const { fill, text } = useTheme().colors.tones[tone];
  const progress = useSharedValue(0);
  useAnnouncement(title);

  useEffect(() => {
    progress.set(0);
    if (isWaiting) progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [isWaiting, progress]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.25 * (1 - progress.get()),
    transform: [{ scale: 1 + progress.get() / 2 }],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.symbol}>
        {isWaiting && (
          <Animated.View style={[styles.circle, styles.pulse, { borderColor: text }, pulseStyle]} />
        )}
        <View style={[styles.circle, { backgroundColor: fill }]}>
          <Icon name={icon} size={44} color={tone} />
        </View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  symbol: { marginVertical: spacing.xxl },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pulse: { position: 'absolute', borderWidth: 3 },
});

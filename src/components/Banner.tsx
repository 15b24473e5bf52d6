import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, type Tone } from '@/theme';

import { ROW_INSET } from './Divider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function getToneIcon(tone: Tone): IconName {
  return TONE_ICONS[tone] ?? 'information-circle';
}

interface BannerProps {
  /** A `danger` banner is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A trailing link. */
  action?: Action;
  /** Makes the banner pressable, with a chevron. */
  onPress?(): void;
}

export function Banner({
  tone = 'info',
  icon = getToneIcon(tone),
  title,
  message,
  action,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone === 'danger' && !onPress;
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  const content = (
    <>
      <View style={styles.body}>
        <Icon name={icon} size={18} color={tone} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="detail" color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors.tones[tone].fill }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'polite' : undefined}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {action && <TextLink {...action} color={tone} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm + 2 },
  texts: { flex: 1, gap: 1 },
  action: { maxWidth: '40%', paddingRight: ROW_INSET },
});

import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, spacing, type TextVariant } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

/** The subtitle is one small line, so its touch target extends over the title. */
const SUBTITLE_HIT_SLOP = { top: spacing.xxl };

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Makes the subtitle a button that opens a choice. `label` names what is chosen. */
  subtitleAction?: { label: string; onPress(): void };
  /** `home` has a larger title, with the subtitle above it. */
  variant?: 'regular' | 'home';
  /** Icon buttons or a status pill. */
  trailing?: ReactNode;
  /** Replaces the default back navigation, and always shows the button. */
  onBack?(): void;
}

/** Undefined on a tab root and on the first screen of a stack. */
function useGoBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? navigation?.goBack : undefined;
}

function getTitleVariant(isHome: boolean, isNarrow: boolean): TextVariant {
  if (isHome) return isNarrow ? 'screenTitle' : 'homeTitle';
  return isNarrow ? 'compactTitle' : 'screenTitle';
}

function Subtitle({
  subtitle,
  subtitleAction,
}: Pick<ScreenHeaderProps, 'subtitle' | 'subtitleAction'>): ReactNode {
  if (!subtitle) return null;
  const text = (
    <Text variant="detail" color="secondary" numberOfLines={2} style={styles.subtitle}>
      {subtitle}
    </Text>
  );
  if (!subtitleAction) return text;
  return (
    <Touchable
      aria-label={t('components.labelWithValue', { label: subtitleAction.label, value: subtitle })}
      hitSlop={SUBTITLE_HIT_SLOP}
      onPress={subtitleAction.onPress}
      style={styles.subtitleButton}
    >
      {text}
      <Icon name="caret-down" size={12} color="secondary" />
    </Touchable>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleAction,
  variant = 'regular',
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  const handleBack = onBack ?? goBack;
  const isNarrow = useIsNarrow();
  const isHome = variant === 'home';
  // A single word shrinks to fit, since wrapping would break it.
  const isSingleWord = !title.includes(' ');
  return (
    <View style={styles.header}>
      {handleBack && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={handleBack} />
      )}
      <View style={[styles.texts, isHome && styles.reversed]}>
        <Text
          role="heading"
          variant={getTitleVariant(isHome, isNarrow)}
          numberOfLines={isHome || isSingleWord ? 1 : 2}
          adjustsFontSizeToFit={isSingleWord}
          minimumFontScale={0.7}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Subtitle subtitle={subtitle} subtitleAction={subtitleAction} />
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.md * 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md - 1,
  },
  texts: { flex: 1 },
  subtitle: { flexShrink: 1 },
  subtitleButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'column-reverse' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

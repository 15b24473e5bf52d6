import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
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

export function ScreenHeader({
  title,
  subtitle,
  variant = 'regular',
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  const handleBack = onBack ?? goBack;
  const isHome = variant === 'home';
  return (
    <View style={styles.header}>
      {handleBack && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={handleBack} />
      )}
      <View style={[styles.texts, isHome && styles.reversed]}>
        <Text
          role="heading"
          variant={isHome ? 'homeTitle' : 'screenTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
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
  reversed: { flexDirection: 'column-reverse' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

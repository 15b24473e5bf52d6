import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { OfflineBanner } from './OfflineBanner';

export interface ScreenFrameProps {
  /** A `ScreenHeader`. */
  header?: ReactNode;
  /** Set to false where the screen shows the offline state itself. */
  hasOfflineBanner?: boolean;
  /** Replaces the offline banner's general text. */
  offlineMessage?: string;
  children?: ReactNode;
}

/** The background, safe areas and header that `Screen` and `FormScreen` share. */
export function ScreenFrame({
  header,
  hasOfflineBanner = true,
  offlineMessage,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top + (header ? 0 : spacing.md),
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      {header}
      {hasOfflineBanner && <OfflineBanner message={offlineMessage} />}
      {children}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/theme';

import { Footer } from './Footer';
import { pageStyles } from './pageStyles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Enables pull to refresh. Return the refetch's promise. */
  onRefresh?(): unknown;
  /** Set to false for a `PagedList` or a map, which then fills the screen without padding. */
  isScrollable?: boolean;
}

export function Screen({
  footer,
  onRefresh,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const contentInset = footer ? 0 : bottomInset;
  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[pageStyles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[pageStyles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </ScreenFrame>
  );
}

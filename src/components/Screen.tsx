import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { Footer } from './Footer';
import { CARET_CLEARANCE, pageStyles } from './pageStyles';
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
        <KeyboardAwareScrollView
          bottomOffset={CARET_CLEARANCE}
          style={pageStyles.fill}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[pageStyles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[pageStyles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </ScreenFrame>
  );
}

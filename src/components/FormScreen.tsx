import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Banner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Footer } from './Footer';
import { FieldScrollContent } from './form/FieldScrollContent';
import { CARET_CLEARANCE, pageStyles } from './pageStyles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';

interface FormScreenProps extends ScreenFrameProps {
  submitLabel: string;
  onSubmit(): void;
  submitVariant?: ButtonVariant;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** An error that belongs to no field. It is pinned above the main button. */
  errorMessage?: string | null;
  /** Further pinned content above the main button. */
  footer?: ReactNode;
}

export function FormScreen({
  submitLabel,
  onSubmit,
  submitVariant,
  isSubmitting,
  isSubmitDisabled,
  errorMessage,
  footer,
  children,
  ...frameProps
}: FormScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={pageStyles.fill}
        contentContainerStyle={pageStyles.grow}
      >
        <FieldScrollContent scrollViewRef={scrollViewRef}>{children}</FieldScrollContent>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer bottomInset={bottomInset}>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          {footer}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
          />
        </Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

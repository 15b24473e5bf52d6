import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { spacing } from '@/theme';

import { pageStyles } from '../pageStyles';

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface FieldScrollContentProps {
  scrollViewRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The padded and only child of a scroll view. It lets a `Field` scroll itself to the top. */
export function FieldScrollContent({
  scrollViewRef,
  children,
}: FieldScrollContentProps): ReactElement {
  const contentRef = useRef<View>(null);

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.lg, 0) }),
    );
  }

  return (
    <View ref={contentRef} collapsable={false} style={pageStyles.content}>
      <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface IntroductionProps {
  /** The `BrandMark` or a large `IconSquare`. */
  graphic: ReactNode;
  title: string;
  message: string;
  /** Further text under the message. */
  children?: ReactNode;
}

/** The top of a sign-in step. */
export function Introduction({
  graphic,
  title,
  message,
  children,
}: IntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      {graphic}
      <Text role="heading" variant="homeTitle" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
});

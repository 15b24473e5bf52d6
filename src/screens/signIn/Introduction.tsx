import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { Role } from '@/services/generated/api';
import { spacing } from '@/theme';

export function Introduction({ role }: { role: Role }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.introduction}>
      <BrandMark />
      <Text
        role="heading"
        variant={isNarrow ? 'screenTitle' : 'homeTitle'}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t('signIn.title')}
      </Text>
      <Text color="secondary">{t(`signIn.taglines.${role}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
});

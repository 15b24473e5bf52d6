import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';
import { spacing } from '@/theme';

/** The header of a step whose title is in its `Introduction`. */
export function BackBar(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export function IdentityCard(): ReactElement {
  const { fullName, role } = useAccount();
  return (
    <Card style={styles.card}>
      <Avatar name={fullName} size="large" />
      <View style={styles.texts}>
        <Text variant="heading">{fullName}</Text>
        <StatusPill tone="accent" label={t(`staff.roles.${role}`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});

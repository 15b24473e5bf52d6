import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { EmployeeSummary, Role } from '@/services/generated/api';
import { spacing } from '@/theme';

import { describeJob } from './describeJob';
import { getEmployeePill } from './getEmployeePill';

interface IdentityCardProps {
  /** The signed-in account is enough for the name and the role, also offline. */
  person: EmployeeSummary | { fullName: string; role: Role };
}

export function IdentityCard({ person }: IdentityCardProps): ReactElement {
  const employee = 'status' in person ? person : null;
  const job = employee && describeJob(employee);
  const pill = employee && getEmployeePill(employee);
  // Beside the avatar, a long name would break within its words.
  const isStacked = useIsNarrow();
  const align = isStacked ? 'center' : 'left';
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      <Avatar name={person.fullName} size="large" />
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <Text variant="heading" align={align}>
          {person.fullName}
        </Text>
        {job ? (
          <Text variant="detail" color="secondary" align={align}>
            {job}
          </Text>
        ) : null}
        <StatusPill tone="accent" label={t(`staff.roles.${person.role}`)} {...pill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  stackedCard: { alignItems: 'center', gap: spacing.sm },
  stackedTexts: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
});

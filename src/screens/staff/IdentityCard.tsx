import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { EmployeeSummary } from '@/services/generated/api';
import { spacing } from '@/theme';

import { describeJob } from './describeJob';

export function IdentityCard({ employee }: { employee: EmployeeSummary }): ReactElement {
  const job = describeJob(employee);
  return (
    <Card style={styles.card}>
      <Avatar name={employee.fullName} size="large" />
      <View style={styles.texts}>
        <Text variant="heading">{employee.fullName}</Text>
        {job ? (
          <Text variant="detail" color="secondary">
            {job}
          </Text>
        ) : null}
        {employee.status === 'exited' ? (
          <StatusPill label={t('staff.exited')} />
        ) : (
          <StatusPill tone="accent" label={t(`staff.roles.${employee.role}`)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});

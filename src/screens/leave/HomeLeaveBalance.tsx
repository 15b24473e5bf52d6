import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/Section';
import { useHome } from '@/hooks/useHome';
import { t } from '@/i18n';

import { BalanceTiles, getBalanceLabel } from './BalanceTiles';

export function HomeLeaveBalance(): ReactElement | null {
  const navigation = useNavigation();
  const balance = useHome().data?.requests.balance;
  if (!balance) return null;
  return (
    <Section
      label={getBalanceLabel(balance)}
      action={{
        label: t('requests.types.leave.form'),
        onPress: () => navigation.navigate('RequestForm', { type: 'leave' }),
      }}
    >
      <BalanceTiles balance={balance} />
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SectionFallback } from '@/components/SectionFallback';
import { useLeaveBalance } from '@/hooks/useLeave';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getYear } from '@/utils/leaveDates';

import { BalanceSkeleton, BalanceTiles, getBalanceLabel } from './BalanceTiles';

interface LeaveBalanceSectionProps {
  employeeId: string;
  year?: number;
}

export function LeaveBalanceSection({
  employeeId,
  year = getYear(),
}: LeaveBalanceSectionProps): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const query = useLeaveBalance(employeeId, year);
  const adjustment = {
    label: t('leave.adjustments.adjust'),
    onPress: () => navigation.navigate('LeaveAdjustmentForm', { employeeId, year }),
  };
  const label =
    year === getYear() ? getBalanceLabel(query.data) : t('leave.balance.titleWithYear', { year });
  return (
    <Section label={label} action={isManager ? adjustment : undefined}>
      {query.data ? (
        <BalanceTiles balance={query.data} />
      ) : (
        <SectionFallback query={query} skeleton={<BalanceSkeleton />} />
      )}
      <ListCard>
        <ListRow
          leading={<IconSquare size="small" icon="swap-vertical-outline" tone="accent" />}
          title={t('leave.balance.details')}
          onPress={() => navigation.navigate('LeaveBalance', { employeeId })}
        />
      </ListCard>
    </Section>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SectionFallback } from '@/components/SectionFallback';
import { StatusPill } from '@/components/StatusPill';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useEmployee } from '@/hooks/useEmployees';
import { useLeaveAdjustments, useLeaveBalance } from '@/hooks/useLeave';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { createLeaveAdjustment } from '@/services/operations/leave';
import { formatRelativeDate, getDatePart } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatDayChange, getYear } from '@/utils/leaveDates';

import { BalanceSkeleton, BalanceTiles, getBalanceLabel } from './BalanceTiles';
import { YearStepper } from './YearStepper';

export function LeaveBalanceScreen({
  route,
}: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const { employeeId } = route.params;
  const navigation = useNavigation();
  const isManager = useIsManager();
  const [year, setYear] = useState(() => getYear());
  const employeeName = useEmployee(employeeId).data?.fullName;
  const balance = useLeaveBalance(employeeId, year);
  const adjustments = useLeaveAdjustments(employeeId, year);
  // When neither query has data, the list's error or offline state stands for both.
  const hasBalanceSection = balance.isLoading || Boolean(balance.data ?? adjustments.data);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('leave.balance.screenTitle')}
          subtitle={employeeName}
          trailing={
            isManager && (
              <IconButton
                variant="primary"
                icon="add"
                label={t('leave.adjustments.new')}
                onPress={() => navigation.navigate('LeaveAdjustmentForm', { employeeId, year })}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={adjustments}
        onRefresh={() => Promise.all([balance.refetch(), adjustments.refetch()])}
        header={
          <>
            <YearStepper year={year} onChange={setYear} />
            {hasBalanceSection && (
              <Section label={getBalanceLabel(balance.data)}>
                {balance.data ? (
                  <BalanceTiles balance={balance.data} />
                ) : (
                  <SectionFallback query={balance} skeleton={<BalanceSkeleton />} />
                )}
              </Section>
            )}
            <UnsentEntries operations={[createLeaveAdjustment]} />
          </>
        }
        getSectionLabel={() => t('leave.adjustments.title')}
        renderItem={({ reason, authorName, createdAt, days }) => (
          <ListRow
            title={reason}
            subtitle={joinDetails(authorName, formatRelativeDate(getDatePart(createdAt)))}
            trailing={
              <StatusPill label={formatDayChange(days)} tone={days > 0 ? 'success' : 'danger'} />
            }
          />
        )}
        empty={
          <EmptyState
            icon="swap-vertical-outline"
            title={t('leave.adjustments.emptyTitle', { year })}
            message={t('leave.adjustments.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

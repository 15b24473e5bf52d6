import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHomeShifts, useOwnShifts, type ShiftPeriod } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { formatMonth } from '@/utils/dates';

import { ShiftRow } from './ShiftRow';

const PERIODS: ShiftPeriod[] = ['upcoming', 'past'];

export function MyShiftsScreen(): ReactElement {
  const [period, setPeriod] = useState<ShiftPeriod>('upcoming');
  const query = useOwnShifts(period);
  const homeShifts = useHomeShifts();
  return (
    <Screen header={<ScreenHeader title={t('shifts.mine')} />} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <SegmentedControl<ShiftPeriod>
            label={t('shifts.period')}
            options={PERIODS.map((value) => ({ value, label: t(`shifts.periods.${value}.label`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        getSectionLabel={(shift) => formatMonth(shift.date)}
        renderItem={(shift) => (
          <ShiftRow variant="own" shift={homeShifts.find(({ id }) => id === shift.id) ?? shift} />
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`shifts.periods.${period}.emptyTitle`)}
            message={t(`shifts.periods.${period}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

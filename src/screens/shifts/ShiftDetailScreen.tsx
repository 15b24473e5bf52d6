import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount, useIsManager } from '@/hooks/useServices';
import { useHomeShifts, useShift } from '@/hooks/useShifts';
import { t } from '@/i18n';
import { ApiError } from '@/services/errors';
import { formatLongDate } from '@/utils/dates';

import { ShiftCard } from './ShiftCard';
import { ShiftFacts } from './ShiftFacts';
import { ShiftTimeline } from './ShiftTimeline';

export function ShiftDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactElement {
  const { shiftId } = route.params;
  const navigation = useNavigation();
  const { employeeId } = useAccount();
  const isManager = useIsManager();
  const query = useShift(shiftId);
  // Home's copy opens offline and includes queued punches.
  const shift = useHomeShifts().find(({ id }) => id === shiftId) ?? query.data;

  const isFocused = useIsFocused();
  const wasDeleted =
    Boolean(query.data) && query.error instanceof ApiError && query.error.status === 404;
  useEffect(() => {
    if (wasDeleted && isFocused) navigation.goBack();
  }, [wasDeleted, isFocused, navigation]);

  const header = (
    <ScreenHeader
      title={shift && shift.employeeId !== employeeId ? shift.employeeName : t('shifts.title')}
      subtitle={shift && formatLongDate(shift.date)}
      trailing={
        isManager &&
        shift &&
        !shift.clockInAt && (
          <IconButton
            icon="create-outline"
            label={t('shifts.edit')}
            onPress={() => navigation.navigate('ShiftForm', { shiftId })}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      {shift ? (
        <>
          <ShiftCard shift={shift} />
          <ShiftFacts shift={shift} />
          <ShiftTimeline punches={shift.punches} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { OutboxEntryRow } from '@/components/OutboxEntryRow';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { createRequest } from '@/services/operations/requests';

/** The requests that wait on this phone, or only those for `employeeId`. */
export function UnsentRequests({ employeeId }: { employeeId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const entries = useUnsentEntries(createRequest).filter(
    ({ payload: draft }) => !employeeId || draft.employee.id === employeeId,
  );
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => {
        const { employee, payload } = entry.payload;
        const correction = {
          label: t('requests.correct'),
          onPress: () =>
            navigation.navigate('RequestForm', { type: payload.type, employee, entryId: entry.id }),
        };
        return (
          <OutboxEntryRow
            key={entry.id}
            entry={entry}
            action={entry.state === 'failed' ? correction : undefined}
          />
        );
      })}
    </ListCard>
  );
}

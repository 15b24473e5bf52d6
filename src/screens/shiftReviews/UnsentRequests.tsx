import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { OutboxEntryRow } from '@/components/OutboxEntryRow';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { requestCorrection } from '@/services/operations/shiftReviews';

/** The shift's correction requests that wait on this phone. A refused one can be edited. */
export function UnsentRequests({ shiftId }: { shiftId: string }): ReactElement | null {
  const navigation = useNavigation();
  const entries = useUnsentEntries(requestCorrection).filter(
    ({ payload }) => payload.shiftId === shiftId,
  );
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => {
        const editAction = {
          label: t('common.edit'),
          onPress: () => navigation.navigate('CorrectionRequest', { shiftId, entryId: entry.id }),
        };
        return (
          <OutboxEntryRow
            key={entry.id}
            entry={entry}
            action={entry.state === 'failed' ? editAction : undefined}
          />
        );
      })}
    </ListCard>
  );
}

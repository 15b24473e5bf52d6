import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditableEntries } from '@/components/EditableEntries';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { requestCorrection } from '@/services/operations/shiftReviews';

export function UnsentRequests({ shiftId }: { shiftId: string }): ReactElement {
  const navigation = useNavigation();
  const entries = useUnsentEntries(requestCorrection);
  return (
    <EditableEntries
      entries={entries.filter(({ payload }) => payload.shiftId === shiftId)}
      onEdit={(entryId) => navigation.navigate('CorrectionRequest', { shiftId, entryId })}
    />
  );
}

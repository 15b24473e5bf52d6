import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UnsentEntries } from '@/components/UnsentEntries';
import { requestCorrection } from '@/services/operations/shiftReviews';

export function UnsentRequests({ shiftId }: { shiftId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <UnsentEntries<{ shiftId: string }>
      operations={[requestCorrection]}
      filter={(payload) => payload.shiftId === shiftId}
      onEdit={({ id: entryId }) => navigation.navigate('CorrectionRequest', { shiftId, entryId })}
    />
  );
}

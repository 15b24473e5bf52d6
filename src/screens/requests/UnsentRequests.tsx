import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UnsentEntries } from '@/components/UnsentEntries';
import { createRequest, type RequestDraft } from '@/services/operations/requests';

/** The requests that wait on this phone, or only those for `employeeId`. */
export function UnsentRequests({ employeeId }: { employeeId?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <UnsentEntries<RequestDraft>
      operations={[createRequest]}
      filter={(draft) => !employeeId || draft.employee.id === employeeId}
      onEdit={({ id: entryId, payload: { payload, employee } }) =>
        navigation.navigate('RequestForm', { type: payload.type, employee, entryId })
      }
    />
  );
}

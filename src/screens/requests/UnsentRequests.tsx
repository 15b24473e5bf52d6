import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditableEntries } from '@/components/EditableEntries';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { createRequest } from '@/services/operations/requests';

/** The requests that wait on this phone, or only those for `employeeId`. */
export function UnsentRequests({ employeeId }: { employeeId?: string }): ReactElement {
  const navigation = useNavigation();
  const entries = useUnsentEntries(createRequest).filter(
    ({ payload: draft }) => !employeeId || draft.employee.id === employeeId,
  );

  function openForm(entryId: string): void {
    const draft = entries.find(({ id }) => id === entryId)?.payload;
    if (!draft) return;
    const { payload, employee } = draft;
    navigation.navigate('RequestForm', { type: payload.type, employee, entryId });
  }

  return <EditableEntries entries={entries} onEdit={openForm} />;
}

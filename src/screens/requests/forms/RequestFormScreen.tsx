import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentType, type ReactElement } from 'react';

import { useUnsentEntries } from '@/hooks/useOutbox';
import { useAccount } from '@/hooks/useServices';
import type { RequestType } from '@/services/generated/api';
import { createRequest } from '@/services/operations/requests';
import type { Reference } from '@/validators/references';

import { AdvanceForm } from './AdvanceForm';
import { LeaveForm } from './LeaveForm';
import { OvertimeForm } from './OvertimeForm';
import { ResignationForm } from './ResignationForm';
import type { RequestFormProps } from './useRequestSubmission';
import { VisitForm } from './VisitForm';

const FORMS: Record<RequestType, ComponentType<RequestFormProps>> = {
  leave: LeaveForm,
  overtime: OvertimeForm,
  advance: AdvanceForm,
  visit: VisitForm,
  resignation: ResignationForm,
};

type RequestFormParams = { type: RequestType; employee?: Reference; entryId?: string };

export function RequestFormScreen({ route }: StaticScreenProps<RequestFormParams>): ReactElement {
  const { employeeId, fullName } = useAccount();
  const { type, entryId, employee = { id: employeeId, name: fullName } } = route.params;
  const entries = useUnsentEntries(createRequest);
  const [refusedEntry] = useState(() => entries.find(({ id }) => id === entryId));
  const Form = FORMS[type];
  return <Form employee={employee} refusedEntry={refusedEntry} />;
}

import type { ReactElement } from 'react';

export function EmployeeRequestsSection(_props: { employeeId: string }): ReactElement | null {
  return null;
}

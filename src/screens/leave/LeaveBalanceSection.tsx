import type { ReactElement } from 'react';

export function LeaveBalanceSection(_props: { employeeId: string }): ReactElement | null {
  return null;
}

import type { ReactElement } from 'react';

export function HomeLeaveBalance(): ReactElement | null {
  return null;
}

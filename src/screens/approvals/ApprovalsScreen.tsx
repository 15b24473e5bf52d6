import type { ReactElement } from 'react';

export function ApprovalsScreen(): ReactElement | null {
  return null;
}

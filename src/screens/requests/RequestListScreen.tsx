import type { ReactElement } from 'react';

export function RequestListScreen(): ReactElement | null {
  return null;
}

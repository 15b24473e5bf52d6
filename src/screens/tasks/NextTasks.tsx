import type { ReactElement } from 'react';

export function NextTasks(): ReactElement | null {
  return null;
}

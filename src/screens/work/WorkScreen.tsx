import type { ReactElement } from 'react';

export function WorkScreen(): ReactElement | null {
  return null;
}

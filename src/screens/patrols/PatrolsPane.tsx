import type { ReactElement } from 'react';

export function PatrolsPane(): ReactElement | null {
  return null;
}

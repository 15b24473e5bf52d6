import type { ReactElement } from 'react';

export function OpenAccidentsTile(): ReactElement | null {
  return null;
}

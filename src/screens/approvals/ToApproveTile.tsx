import type { ReactElement } from 'react';

export function ToApproveTile(): ReactElement | null {
  return null;
}

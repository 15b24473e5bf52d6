import type { ReactElement } from 'react';

export function ToApproveCard(): ReactElement | null {
  return null;
}

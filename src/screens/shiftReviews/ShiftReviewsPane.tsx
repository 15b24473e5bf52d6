import type { ReactElement } from 'react';

export function ShiftReviewsPane(): ReactElement | null {
  return null;
}

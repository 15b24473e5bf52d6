import type { ReactElement } from 'react';

export function UnreadAnnouncements(): ReactElement | null {
  return null;
}

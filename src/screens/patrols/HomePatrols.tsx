import type { ReactElement } from 'react';

export function HomePatrols(): ReactElement | null {
  return null;
}

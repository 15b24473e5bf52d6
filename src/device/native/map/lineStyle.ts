import type { Colors } from '@/theme';

import type { MapLine } from '../../views';

interface LineStyle {
  color: string;
  width: number;
  dashPattern?: number[];
}

export function getLineStyle(variant: MapLine['variant'], colors: Colors): LineStyle {
  switch (variant) {
    case 'planned':
      return { color: colors.secondaryText, width: 2.5, dashPattern: [3, 7] };
    case 'completed':
      return { color: colors.graphics.success, width: 4 };
    case 'track':
      return { color: colors.accent, width: 2 };
  }
}

/** The accent at 15% opacity. */
export function getCircleFill(colors: Colors): string {
  return `${colors.accent}26`;
}

import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme';

/** The same drawing as assets/mark.svg. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={brandColors.primary} />
      <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M49 32A17 17 0 1 1 36.4 15.6" stroke={brandColors.onPrimary} />
        <Path d="M25 31l7 7 15-18" stroke={brandColors.tick} />
      </G>
    </Svg>
  );
}

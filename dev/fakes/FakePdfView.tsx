import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/device';

/** For component tests: draws nothing, and reports every file as a one-page document. */
export function FakePdfView({ uri, onLoad, style }: PdfViewProps): ReactElement {
  const reportPageCount = useEffectEvent(onLoad);
  useEffect(() => reportPageCount(1), [uri]);
  return <View testID="pdf-view" style={style} />;
}

import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import { useTheme } from '@/theme';

import type { PdfViewProps } from '../views';

export function PdfView({ uri, onLoad, onPageChange, onError, style }: PdfViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      style={[{ backgroundColor: colors.mutedSurface }, style]}
    />
  );
}

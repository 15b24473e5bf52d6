import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import type { PdfViewProps } from '@/device';
import { spacing, useTheme } from '@/theme';

const PAGE_WIDTH_PX = 1000;

/** Resolves to one image URL per page. */
async function renderPages(uri: string): Promise<string[]> {
  const { getDocument } = await import('unpdf/pdfjs');
  const data = await (await fetch(uri)).arrayBuffer();
  const loadingTask = getDocument({ data });
  try {
    const pdf = await loadingTask.promise;
    const pageUrls = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      pageUrls.push(canvas.toDataURL());
    }
    return pageUrls;
  } finally {
    await loadingTask.destroy();
  }
}

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const { uri, onLoad, onPageChange, onError, style } = props;
  const { colors } = useTheme();
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const reportPageCount = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      (urls) => {
        if (!isCurrent) return;
        setPageUrls(urls);
        reportPageCount(urls.length);
      },
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function reportPage({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const progress = contentOffset.y / Math.max(contentSize.height - layoutMeasurement.height, 1);
    onPageChange(1 + Math.round(progress * (pageUrls.length - 1)));
  }

  return (
    <ScrollView
      style={[{ backgroundColor: colors.mutedSurface }, style]}
      contentContainerStyle={styles.pages}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => reportPage(nativeEvent)}
    >
      {pageUrls.map((url, index) => (
        <img key={index} src={url} alt={`Page ${index + 1}`} width="100%" />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: spacing.md, padding: spacing.md } });

import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '@/i18n';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { pageStyles } from './pageStyles';
import { Screen } from './Screen';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

export interface CarouselPage {
  illustration: ReactElement;
  title: string;
  message: string;
}

interface CarouselProps {
  pages: readonly CarouselPage[];
  /** The label of the last page's button. */
  finishLabel: string;
  /** Called by that button and by Skip. */
  onFinish(): void;
}

function PageContent({ illustration, title, message }: CarouselPage): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      {illustration}
      <Text role="heading" variant="homeTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
    </ScrollView>
  );
}

function PageDots({ pageIndex, total }: { pageIndex: number; total: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('components.pagePosition', { number: pageIndex + 1, total })}
      style={styles.dots}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? colors.accent : colors.fieldBorder },
          ]}
        />
      ))}
    </View>
  );
}

/** A full screen of illustrated pages, turned by swiping or with Next. */
export function Carousel({ pages, finishLabel, onFinish }: CarouselProps): ReactElement {
  const pagerRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex >= pages.length - 1;
  useAnnouncement(pages[pageIndex]?.title);

  async function showNextPage(): Promise<void> {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  return (
    <Screen
      isScrollable={false}
      hasOfflineBanner={false}
      footer={
        <Button
          label={isLastPage ? finishLabel : t('components.next')}
          onPress={isLastPage ? onFinish : showNextPage}
        />
      }
    >
      <View style={styles.topBar}>
        {!isLastPage && <TextLink label={t('components.skip')} onPress={onFinish} />}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        // A split screen or a foldable changes the width of the pages.
        onContentSizeChange={() =>
          pagerRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false })
        }
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        style={pageStyles.fill}
      >
        {pages.map((page, index) => (
          <View
            key={page.title}
            aria-hidden={index !== pageIndex}
            style={[styles.pageFrame, { width: pageWidth }]}
          >
            <PageContent {...page} />
          </View>
        ))}
      </ScrollView>
      <PageDots pageIndex={pageIndex} total={pages.length} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { minHeight: sizes.touchTarget, alignItems: 'flex-end', paddingHorizontal: spacing.page },
  pageFrame: { height: '100%' },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 320 },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  currentDot: { width: spacing.xxl },
});

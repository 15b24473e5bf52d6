import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { pageStyles } from '@/components/pageStyles';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useDevice } from '@/device';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import type { AnnouncementSummary } from '@/services/generated/api';
import { radii, spacing, useTheme } from '@/theme';

import { usePdfFile } from './usePdfFile';
import { useReadState } from './useReadState';

const SKELETON_PAGE_HEIGHT = 500;

export function PageSkeleton(): ReactElement {
  return (
    <View style={pageStyles.content}>
      <SkeletonGroup>
        <Skeleton height={SKELETON_PAGE_HEIGHT} />
      </SkeletonGroup>
    </View>
  );
}

function DownloadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  return useIsOnline() ? (
    <ErrorState message={t('announcements.viewer.downloadFailed')} onRetry={onRetry} />
  ) : (
    <ErrorState
      icon="cloud-offline-outline"
      title={t('announcements.viewer.offlineTitle')}
      message={t('announcements.viewer.offlineMessage')}
      onRetry={onRetry}
    />
  );
}

/** Marks the announcement as read once its pages are on screen. */
export function PdfDocument({ announcement }: { announcement: AnnouncementSummary }): ReactElement {
  const { PdfView, crashReporter } = useDevice();
  const { colors } = useTheme();
  const { markRead } = useReadState();
  const file = usePdfFile(announcement);
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (file.data === undefined) {
    return (
      <ScrollView>
        {file.isError ? <DownloadFailure onRetry={file.refetch} /> : <PageSkeleton />}
      </ScrollView>
    );
  }
  if (hasFailed) {
    const message = t('announcements.viewer.displayFailed');
    return (
      <ScrollView>
        <ErrorState message={message} onRetry={() => setHasFailed(false)} />
      </ScrollView>
    );
  }
  return (
    <View style={pageStyles.fill}>
      <PdfView
        uri={file.data}
        onLoad={(loadedPageCount) => {
          setPageCount(loadedPageCount);
          markRead(announcement);
        }}
        onPageChange={setPageNumber}
        onError={(error) => {
          crashReporter.recordError(error);
          setHasFailed(true);
        }}
        style={pageStyles.fill}
      />
      {pageCount > 1 && (
        <View style={[styles.counter, { backgroundColor: colors.tones.accent.fill }]}>
          <Text variant="pill" color="accent" isTabular>
            {t('announcements.viewer.page', { pageNumber, pageCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    bottom: spacing.lg,
    right: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});

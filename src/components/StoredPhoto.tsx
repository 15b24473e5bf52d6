import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfig, useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { radii, useTheme } from '@/theme';
import { computeBackoffMs } from '@/utils/backoff';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { pageStyles } from './pageStyles';
import { Touchable } from './Touchable';

const MAX_RETRY_COUNT = 2;

/** A photo on the server, enlarged on tap. It is never cached on disk, as it can be a sick note. */
export function StoredPhoto({ fileUrl }: { fileUrl: string }): ReactElement {
  const { apiUrl } = useConfig();
  const { token } = useServices();
  const { colors } = useTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const source = useMemo(
    () => ({ uri: apiUrl + fileUrl, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, fileUrl, token],
  );
  const imageProps = {
    source,
    cachePolicy: 'memory',
    accessibilityLabel: t('files.photo'),
  } as const;

  function retryOrFail(): void {
    if (retryCount === MAX_RETRY_COUNT) setHasFailed(true);
    else setTimeout(() => setRetryCount(retryCount + 1), computeBackoffMs(retryCount + 1));
  }

  if (hasFailed) {
    const retryLink = { label: t('common.retry'), onPress: () => setHasFailed(false) };
    return <Banner tone="warning" message={t('files.photoFailed')} action={retryLink} />;
  }
  return (
    <>
      <Touchable aria-label={t('files.openPhoto')} onPress={() => setIsEnlarged(true)}>
        <Image
          key={retryCount}
          {...imageProps}
          onError={retryOrFail}
          style={[styles.preview, { backgroundColor: colors.mutedSurface }]}
        />
      </Touchable>
      <BottomSheet
        title={t('files.photo')}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        isScrollable={false}
      >
        <Image {...imageProps} contentFit="contain" style={pageStyles.fill} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 160, borderRadius: radii.field } });

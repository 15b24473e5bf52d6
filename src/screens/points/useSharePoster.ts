import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type Svg from 'react-native-svg';

import { showToast } from '@/components/showToast';
import { useDevice } from '@/device';
import { t } from '@/i18n';

const MAX_FILE_NAME_LENGTH = 50;

async function renderPng(svg: Svg): Promise<Uint8Array> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Shares the poster as a PNG, which share sheets can print. Spread the result into a `Button`. */
export function useSharePoster(
  posterRef: RefObject<Svg | null>,
  pointName: string,
): { onPress(): void; isBusy: boolean } {
  const { fileStore } = useDevice();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!posterRef.current) throw new Error('posterRef is not attached to a QrPoster');
      const name = Array.from(pointName).slice(0, MAX_FILE_NAME_LENGTH).join('');
      await fileStore.shareFile({
        name: `${t('points.qr.fileName', { name })}.png`,
        mimeType: 'image/png',
        bytes: await renderPng(posterRef.current),
      });
    },
    onError: () => showToast({ tone: 'danger', message: t('points.qr.shareFailed') }),
  });
  return { onPress: () => mutate(), isBusy: isPending };
}

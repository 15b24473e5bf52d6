import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceError, useDevice } from '@/device';
import { t } from '@/i18n';
import type { Attachment } from '@/services/files';
import { radii, sizes, spacing } from '@/theme';

import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { IconSquare } from '../IconSquare';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { pageStyles } from '../pageStyles';
import { showErrorToast } from '../showToast';
import { Text } from '../Text';

type PhotoSource = 'camera' | 'library';

interface PhotoPickerProps {
  value: Attachment | null;
  onChange(photo: Attachment | null): void;
  /**
   * For a form that saves with `submitWithCopy`. Otherwise a picked photo is copied to storage that
   * survives a restart, and a removed one is deleted.
   */
  isTemporary?: boolean;
}

/** iOS changes the URI of a stored file on an app update. The file itself is still uploaded. */
function Thumbnail({ uri }: { uri: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <IconSquare icon="image-outline" />;
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      accessibilityLabel={t('files.photo')}
      onError={() => setHasFailed(true)}
      style={styles.thumbnail}
    />
  );
}

export function PhotoPicker({ value, onChange, isTemporary }: PhotoPickerProps): ReactElement {
  const { filePicker, fileStore, qrScanner } = useDevice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const chosenSource = useRef<PhotoSource>(null);

  function chooseSource(source: PhotoSource): void {
    chosenSource.current = source;
    setIsCameraDenied(false);
    setIsSheetVisible(false);
  }

  async function pickPhoto(): Promise<void> {
    const source = chosenSource.current;
    chosenSource.current = null;
    try {
      const photo = source && (await filePicker.pickPhoto(source));
      if (!photo) return;
      onChange({ ...(isTemporary ? photo : await fileStore.persistFile(photo)), id: randomUUID() });
    } catch (error) {
      if (error instanceof DeviceError && error.reason === 'denied') setIsCameraDenied(true);
      else showErrorToast(error);
    }
  }

  function removePhoto(photo: Attachment): void {
    onChange(null);
    if (!isTemporary) void fileStore.deleteFile(photo);
  }

  if (value) {
    return (
      <View style={styles.attached}>
        <Thumbnail key={value.id} uri={value.uri} />
        <Text variant="rowTitle" style={pageStyles.fill}>
          {t('files.photoAttached')}
        </Text>
        <IconButton
          icon="trash-outline"
          label={t('files.removePhoto')}
          onPress={() => removePhoto(value)}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label={t('files.addPhoto')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isCameraDenied && (
        <Banner
          tone="danger"
          message={t('files.cameraDenied')}
          // The scanner and the picker share the camera permission.
          action={{ label: t('common.settings'), onPress: () => void qrScanner.openSettings() }}
        />
      )}
      <BottomSheet
        title={t('files.addPhoto')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDismissed={pickPhoto}
      >
        <ListCard>
          <ListRow
            leading={<IconSquare icon="camera-outline" tone="accent" />}
            title={t('files.takePhoto')}
            onPress={() => chooseSource('camera')}
          />
          <ListRow
            leading={<IconSquare icon="images-outline" tone="success" />}
            title={t('files.choosePhoto')}
            onPress={() => chooseSource('library')}
          />
        </ListCard>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  attached: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.iconSquare },
});

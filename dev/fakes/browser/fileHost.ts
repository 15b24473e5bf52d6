import { clear, createStore, del, get, set } from 'idb-keyval';

import { JPEG_QUALITY, limitPhotoSize } from '@/device/native/photoSize';

import type { BlobStorage, FileHost } from '../fileHost';

function createIndexedDbStorage(databaseName: string): BlobStorage {
  const store = createStore(databaseName, 'blobs');
  return {
    getBlob: (key) => get<Blob>(key, store),
    setBlob: (key, blob) => set(key, blob, store),
    deleteBlob: (key) => del(key, store),
    clearBlobs: () => clear(store),
  };
}

function showFileDialog(mimeTypes: string[]): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const { width, height } = limitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new File([jpeg], 'photo.jpg', { type: jpeg.type });
}

/** Files survive a reload in IndexedDB. Their object URLs then still serve as keys, not as images. */
export function createBrowserFileHost(): FileHost {
  return {
    files: createIndexedDbStorage('shiftmark-dev-files'),
    downloads: createIndexedDbStorage('shiftmark-dev-downloads'),
    createUri: (blob) => URL.createObjectURL(blob),
    async chooseFile({ mimeTypes, isPhoto }) {
      const file = await showFileDialog(mimeTypes);
      return file && isPhoto ? convertToJpeg(file) : file;
    },
    shareFile({ name, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      link.download = name;
      link.click();
    },
  };
}

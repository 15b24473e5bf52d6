import type { FilePicker, LocalFile } from '@/device';

import type { FileHost, PickRequest } from './fileHost';
import { createFakeSensor } from './sensor';
import type { FakeDeviceStore } from './state';

/** The pickers return `presentedFiles` in order, and ask `host` when there are none. */
export function createFakeFilePicker(
  store: FakeDeviceStore,
  host: FileHost,
  presentedFiles: File[],
): FilePicker {
  const camera = createFakeSensor(store, 'qrScanner');

  async function pickFile(request: PickRequest): Promise<LocalFile | null> {
    const file = presentedFiles.shift() ?? (await host.chooseFile(request));
    if (!file) return null;
    const uri = host.createUri(file);
    await host.files.setBlob(uri, file);
    return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
  }

  return {
    async pickPhoto(source) {
      if (source === 'camera') await camera.requestAccess();
      return pickFile({ mimeTypes: ['image/*'], isPhoto: true });
    },
    pickDocument: (mimeTypes) => pickFile({ mimeTypes, isPhoto: false }),
  };
}

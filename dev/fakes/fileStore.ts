import type { DownloadRequest, FileStore, LocalFile } from '@/device';

import type { FileHost, SharedFile } from './fileHost';
import type { Network } from './network';

export function createFakeFileStore(
  host: FileHost,
  network: Network,
  sharedFiles: SharedFile[],
): FileStore {
  async function openFile(file: LocalFile): Promise<Blob> {
    const blob = await host.files.getBlob(file.uri);
    if (!blob) throw new Error(`No file exists at uri=${file.uri}`);
    return new File([blob], file.name, { type: file.mimeType });
  }

  async function downloadBlob({ url, headers, fileName }: DownloadRequest): Promise<Blob> {
    const response = await network.fetch(new Request(url, { headers }));
    if (!response.ok) throw new Error(`Download of url=${url} got status=${response.status}`);
    const blob = await response.blob();
    await host.downloads.setBlob(fileName, blob);
    return blob;
  }

  return {
    openFile,
    async persistFile(file) {
      const blob = await openFile(file);
      const uri = host.createUri(blob);
      await host.files.setBlob(uri, blob);
      return { ...file, uri };
    },
    deleteFile: (file) => host.files.deleteBlob(file.uri),
    async downloadFile(request) {
      const cachedBlob = await host.downloads.getBlob(request.fileName);
      return host.createUri(cachedBlob ?? (await downloadBlob(request)));
    },
    clearDownloads: () => host.downloads.clearBlobs(),
    async shareFile(file) {
      sharedFiles.push(file);
      host.shareFile(file);
    },
  };
}

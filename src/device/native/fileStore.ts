import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, LocalFile } from '../files';

const ATTACHMENTS_DIRECTORY = 'attachments';
const DOWNLOADS_DIRECTORY = 'downloads';
/** A slash would form a path. Android's `URI.create` rejects the others, which Expo leaves as is. */
const UNSAFE_NAME_CHARACTERS = /[/[\]^|]/g;

/** Returns a file in the directory `directoryName`, which it creates if needed. */
function prepareFile(parent: Directory, directoryName: string, fileName: string): File {
  const directory = new Directory(parent, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName.replace(UNSAFE_NAME_CHARACTERS, '_'));
}

/** iOS moves the app's container on an update, so a persisted file is found by its name. */
function resolveFile({ uri }: LocalFile): File {
  const file = new File(uri);
  return file.parentDirectory.name === ATTACHMENTS_DIRECTORY
    ? new File(Paths.document, ATTACHMENTS_DIRECTORY, file.name)
    : file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async persistFile(file) {
    const source = resolveFile(file);
    const fileName = `${randomUUID()}${source.extension}`;
    const copy = prepareFile(Paths.document, ATTACHMENTS_DIRECTORY, fileName);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },
  deleteFile: async (file) => deleteIfExists(resolveFile(file)),
  openFile: async (file) => resolveFile(file),
  async downloadFile({ url, headers, fileName }) {
    const cachedFile = prepareFile(Paths.cache, DOWNLOADS_DIRECTORY, fileName);
    if (cachedFile.exists) return cachedFile.uri;
    // An interrupted download leaves a partial file on Android, which must never count as cached.
    const partialFile = prepareFile(Paths.cache, DOWNLOADS_DIRECTORY, `${randomUUID()}.part`);
    try {
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    } catch (error) {
      deleteIfExists(partialFile);
      throw error;
    }
    await partialFile.move(cachedFile, { overwrite: true });
    return cachedFile.uri;
  },
  clearDownloads: async () => deleteIfExists(new Directory(Paths.cache, DOWNLOADS_DIRECTORY)),
  async shareFile({ name, mimeType, bytes }) {
    // The receiving app can read the file later, so it stays until `clearDownloads`.
    const file = prepareFile(Paths.cache, `${DOWNLOADS_DIRECTORY}/shared`, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};

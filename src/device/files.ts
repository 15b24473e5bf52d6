export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  /** Returns a JPEG of at most 2,048 pixels on its longer side. */
  pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null>;
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Identifies the file in the cache. */
  fileName: string;
}

export interface FileStore {
  /** Copies `file` to storage that survives restarts and cache eviction. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Does nothing when the file is already gone. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Returns a value that `FormData.append` accepts. */
  openFile(file: LocalFile): Promise<Blob>;
  /** Resolves to the URI of the cached copy, and downloads only when there is none. */
  downloadFile(request: DownloadRequest): Promise<string>;
  clearDownloads(): Promise<void>;
  /** Offers `bytes` as a file through the system's share sheet. */
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}

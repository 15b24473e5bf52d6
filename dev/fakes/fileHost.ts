import type { FileStore } from '@/device';

export type SharedFile = Parameters<FileStore['shareFile']>[0];

export interface PickRequest {
  mimeTypes: string[];
  isPhoto: boolean;
}

export interface BlobStorage {
  getBlob(key: string): Promise<Blob | undefined>;
  setBlob(key: string, blob: Blob): Promise<void>;
  deleteBlob(key: string): Promise<void>;
  clearBlobs(): Promise<void>;
}

/** What the fake file picker and file store need from their environment. */
export interface FileHost {
  /** Picked and persisted files, by URI. */
  files: BlobStorage;
  /** Downloaded files, by file name. */
  downloads: BlobStorage;
  /** Returns a URI that no other file has. */
  createUri(blob: Blob): string;
  chooseFile(request: PickRequest): Promise<File | null>;
  shareFile(file: SharedFile): void;
}

function createMemoryBlobStorage(): BlobStorage {
  const blobs = new Map<string, Blob>();
  return {
    getBlob: async (key) => blobs.get(key),
    setBlob: async (key, blob) => void blobs.set(key, blob),
    deleteBlob: async (key) => void blobs.delete(key),
    clearBlobs: async () => blobs.clear(),
  };
}

/** A host with no user interface: its file dialog is always cancelled. */
export function createMemoryFileHost(): FileHost {
  let uriCount = 0;
  return {
    files: createMemoryBlobStorage(),
    downloads: createMemoryBlobStorage(),
    createUri: () => `memory://files/${++uriCount}`,
    chooseFile: async () => null,
    shareFile: () => undefined,
  };
}

import { create } from 'zustand';

/** The last announcement file that finished uploading, from which the form shows its stage. */
export const usePublishingStore = create(() => ({ uploadedFileId: null as string | null }));

import { showErrorToast } from '@/components/showToast';
import { useDevice, type LocalFile } from '@/device';

/** Returns a function that opens the system's file picker. Cancelling it calls nothing. */
export function usePickDocument(
  mimeTypes: string[],
  onPick: (file: LocalFile) => void,
): () => void {
  const { filePicker } = useDevice();

  async function pickDocument(): Promise<void> {
    try {
      const file = await filePicker.pickDocument(mimeTypes);
      if (file) onPick(file);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return () => void pickDocument();
}

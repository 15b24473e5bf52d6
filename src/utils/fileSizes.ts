import { t } from '@/i18n';

const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "240 KB" or "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? t('announcements.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KB) })
    : t('announcements.megabytes', { size: (sizeBytes / BYTES_PER_MB).toFixed(1) });
}

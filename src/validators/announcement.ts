import { z } from 'zod';

import { t } from '@/i18n';
import type { Attachment } from '@/services/files';
import { BYTES_PER_MB } from '@/utils/fileSizes';

import { nameField } from './fields';

export const PDF_LIMIT_MB = 20;

export const announcementSchema = z.object({
  file: z
    .custom<Attachment>()
    .nullable()
    .pipe(
      z
        .custom<Attachment>(Boolean, t('announcements.form.fileRequired'))
        .refine(
          (file) => file.sizeBytes <= PDF_LIMIT_MB * BYTES_PER_MB,
          t('announcements.form.fileTooLarge', { limitMb: PDF_LIMIT_MB }),
        ),
    ),
  title: nameField,
});

export type AnnouncementValues = z.input<typeof announcementSchema>;
export type AnnouncementFields = z.output<typeof announcementSchema>;

/** "Winter_safety_rules.pdf" becomes "Winter safety rules". */
export function suggestTitle(fileName: string): string {
  return fileName.replace(/\.pdf$/i, '').replaceAll('_', ' ');
}

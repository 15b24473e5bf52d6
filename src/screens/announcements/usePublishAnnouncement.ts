import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useDevice } from '@/device';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { ApiError, createLocalRefusal, type ErrorCode } from '@/services/errors';
import { submitWithCopy } from '@/services/files';
import { createAnnouncement } from '@/services/operations/announcements';
import type { SubmitOutcome } from '@/services/outbox/types';
import type { AnnouncementFields } from '@/validators/announcement';

const FILE_ERROR_CODES: ErrorCode[] = [
  'body_too_large',
  'damaged_pdf',
  'not_a_pdf',
  'pdf_password',
];

/** A refusal of the PDF's content names the form's `file` field. */
export function usePublishAnnouncement(): (fields: AnnouncementFields) => Promise<SubmitOutcome> {
  const { fileStore } = useDevice();
  const outbox = useOutbox();
  const [id] = useState(randomUUID);

  return async ({ title, file: pickedFile }) => {
    const label = { title, detail: t('announcements.new') };
    try {
      return await submitWithCopy(pickedFile, fileStore, (file) =>
        outbox.submitEntry(createAnnouncement, { id, title, file }, label),
      );
    } catch (error) {
      if (error instanceof ApiError && FILE_ERROR_CODES.includes(error.code)) {
        throw createLocalRefusal(error.code, { ...error.params, field: 'file' });
      }
      throw error;
    }
  };
}

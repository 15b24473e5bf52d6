import type { FileStore, LocalFile } from '@/device';

import { readData } from './api';
import { createLocalRefusal } from './errors';
import type { FileKind, UploadedFile } from './generated/api';
import type { SendContext, SubmitOutcome } from './outbox/types';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A file on the phone, with the id under which the server will store it. */
export interface Attachment extends LocalFile {
  id: string;
}

/** Gives `submit` a persisted copy of `attachment`, which the outbox entry then owns. */
export async function submitWithCopy(
  attachment: Attachment,
  fileStore: FileStore,
  submit: (copy: Attachment) => Promise<SubmitOutcome>,
): Promise<SubmitOutcome> {
  const copy = { ...(await fileStore.persistFile(attachment)), id: attachment.id };
  try {
    return await submit(copy);
  } catch (error) {
    // A rejection leaves no outbox entry that would delete the copy.
    await fileStore.deleteFile(copy);
    throw error;
  }
}

/** Safe to repeat. Call it in an operation's `send`, before the record that refers to the id. */
export async function uploadFile(
  attachment: Attachment,
  kind: FileKind,
  { api, fileStore }: Pick<SendContext, 'api' | 'fileStore'>,
): Promise<UploadedFile> {
  const content = await fileStore.openFile(attachment).catch(() => null);
  // A missing file has size 0. Without a refusal, the outbox would repeat the upload forever.
  if (!content?.size) throw createLocalRefusal(kind === 'photo' ? 'not_a_photo' : 'damaged_pdf');
  const form = new FormData();
  form.append('id', attachment.id);
  form.append('kind', kind);
  form.append('file', content);
  const body = { id: attachment.id, kind, file: attachment.name };
  return readData(api.POST('/files', { body, bodySerializer: () => form }));
}

import { usePublishingStore } from '@/stores/publishingStore';

import { readData } from '../api';
import { uploadFile, type Attachment } from '../files';
import type { AnnouncementDetail } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createAnnouncement: OutboxOperation<
  { id: string; title: string; file: Attachment },
  AnnouncementDetail
> = {
  kind: 'createAnnouncement',
  collections: ['announcements'],
  getOrderingKeys: ({ id }) => [id],
  getAttachments: ({ file }) => [file],
  async send({ id, title, file }, context) {
    await uploadFile(file, 'pdf', context);
    usePublishingStore.setState({ uploadedFileId: file.id });
    return readData(context.api.POST('/announcements', { body: { id, title, fileId: file.id } }));
  },
};

export const deleteAnnouncement: OutboxOperation<{ id: string }> = {
  kind: 'deleteAnnouncement',
  collections: ['announcements'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.DELETE('/announcements/{id}', { params: { path: { id } } })),
};

export const markAnnouncementRead: OutboxOperation<{ id: string }> = {
  kind: 'markAnnouncementRead',
  collections: ['announcements'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.POST('/announcements/{id}/read', { params: { path: { id } } })),
};

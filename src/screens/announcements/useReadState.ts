import { showErrorToast } from '@/components/showToast';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { AnnouncementSummary } from '@/services/generated/api';
import { markAnnouncementRead } from '@/services/operations/announcements';

interface ReadState {
  isRead(announcement: AnnouncementSummary): boolean;
  markRead(announcement: AnnouncementSummary): void;
}

/** The id outlives the entry's payload, so a synced entry still counts until the next refetch. */
function getEntryId(announcementId: string): string {
  return `announcement-read-${announcementId}`;
}

/** The server's read state, together with the openings that this phone recorded. */
export function useReadState(): ReadState {
  const outbox = useOutbox();
  const entries = useOutboxEntries();

  function isRead(announcement: AnnouncementSummary): boolean {
    return announcement.isRead || entries.some(({ id }) => id === getEntryId(announcement.id));
  }

  function markRead(announcement: AnnouncementSummary): void {
    if (isRead(announcement)) return;
    const { id, title } = announcement;
    const label = { title, detail: t('announcements.markedRead') };
    outbox.enqueueEntry(getEntryId(id), markAnnouncementRead, { id }, label).catch(showErrorToast);
  }

  return { isRead, markRead };
}

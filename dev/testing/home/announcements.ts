import type { AnnouncementsHome } from '@/services/generated/api';

export const emptyAnnouncementsHome: AnnouncementsHome = { unread: [] };

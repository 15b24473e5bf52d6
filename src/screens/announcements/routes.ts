import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { AnnouncementReadersScreen } from './AnnouncementReadersScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { AnnouncementViewerScreen } from './AnnouncementViewerScreen';

export const announcementRoutes = {
  Announcements: AnnouncementsScreen,
  AnnouncementForm: AnnouncementFormScreen,
  AnnouncementReaders: AnnouncementReadersScreen,
  AnnouncementViewer: AnnouncementViewerScreen,
};

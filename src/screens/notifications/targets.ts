import type { NavigationProp } from '@react-navigation/native';

import type { IconName } from '@/components/Icon';
import type { NotificationSummary } from '@/services/generated/api';
import type { Tone } from '@/theme';
import { getDatePart } from '@/utils/dates';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
type RecordOpener = (navigation: Navigation) => void;

interface NotificationTarget {
  icon: IconName;
  tone: Tone;
  openRecord: RecordOpener;
}

/** How a notification looks in the inbox, and which screen it opens. */
export function getNotificationTarget({
  kind,
  recordId,
  at,
}: NotificationSummary): NotificationTarget {
  const id = recordId ?? '';
  const openRequest: RecordOpener = ({ navigate }) => navigate('RequestDetail', { requestId: id });
  const openShift: RecordOpener = ({ navigate }) =>
    id
      ? navigate('ShiftDetail', { shiftId: id })
      : navigate('Schedule', { date: at ? getDatePart(at) : undefined });
  const openOwnShifts: RecordOpener = ({ navigate }) => navigate('MyShifts');

  switch (kind) {
    case 'request_awaiting':
      return { icon: 'hourglass-outline', tone: 'warning', openRecord: openRequest };
    case 'request_approved':
      return { icon: 'checkmark-circle-outline', tone: 'success', openRecord: openRequest };
    case 'request_rejected':
      return { icon: 'close-circle-outline', tone: 'danger', openRecord: openRequest };
    case 'request_cancelled':
    case 'request_withdrawn':
      return { icon: 'ban-outline', tone: 'neutral', openRecord: openRequest };
    case 'shift_assigned':
    case 'shift_changed':
      return { icon: 'calendar-outline', tone: 'accent', openRecord: openShift };
    case 'shift_removed':
    case 'shifts_assigned':
    case 'schedule_changed':
    case 'cover_assigned':
    case 'cover_cancelled':
      return { icon: 'calendar-outline', tone: 'accent', openRecord: openOwnShifts };
    case 'correction_requested':
    case 'correction_declined':
    case 'shift_corrected':
      return { icon: 'create-outline', tone: 'info', openRecord: openShift };
    case 'shift_not_started':
    case 'shifts_need_cover':
    case 'punch_refused':
      return { icon: 'alert-circle-outline', tone: 'danger', openRecord: openShift };
    case 'late_report':
      return {
        icon: 'alarm-outline',
        tone: 'warning',
        openRecord: ({ navigate }) => navigate('LateReport', { shiftId: id }),
      };
    case 'task_assigned':
      return {
        icon: 'checkbox-outline',
        tone: 'info',
        openRecord: ({ navigate }) => navigate('TaskDetail', { taskId: id }),
      };
    case 'inspection_assigned':
      return {
        icon: 'clipboard-outline',
        tone: 'success',
        openRecord: ({ navigate }) => navigate('InspectionPlan', { planId: id }),
      };
    case 'patrol_missed':
      return {
        icon: 'walk-outline',
        tone: 'danger',
        openRecord: ({ navigate }) => navigate('ScheduledPatrolDetail', { scheduledPatrolId: id }),
      };
    case 'accident_reported':
      return {
        icon: 'medkit-outline',
        tone: 'orange',
        openRecord: ({ navigate }) => navigate('AccidentDetail', { accidentId: id }),
      };
    case 'announcement_published':
      return {
        icon: 'megaphone-outline',
        tone: 'accent',
        openRecord: ({ navigate }) => navigate('AnnouncementViewer', { announcementId: id }),
      };
    default:
      // A newer server can send a kind that this release does not know.
      kind satisfies never;
      return {
        icon: 'notifications-outline',
        tone: 'neutral',
        openRecord: ({ navigate }) => navigate('Tabs'),
      };
  }
}

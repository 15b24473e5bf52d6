import type { CarouselPage } from '@/components/Carousel';
import { t } from '@/i18n';
import type { Role } from '@/services/generated/api';

import { AttendanceIllustration } from './illustrations/AttendanceIllustration';
import { ClockInIllustration } from './illustrations/ClockInIllustration';
import { HoursIllustration } from './illustrations/HoursIllustration';
import { OfflineIllustration } from './illustrations/OfflineIllustration';
import { PointsIllustration } from './illustrations/PointsIllustration';
import { StaffIllustration } from './illustrations/StaffIllustration';

export const WELCOME_PAGES: Record<Role, CarouselPage[]> = {
  employee: [
    {
      illustration: <ClockInIllustration />,
      title: t('welcome.employee.clockIn.title'),
      message: t('welcome.employee.clockIn.message'),
    },
    {
      illustration: <HoursIllustration />,
      title: t('welcome.employee.hours.title'),
      message: t('welcome.employee.hours.message'),
    },
    {
      illustration: <OfflineIllustration />,
      title: t('welcome.employee.offline.title'),
      message: t('welcome.employee.offline.message'),
    },
  ],
  manager: [
    {
      illustration: <StaffIllustration />,
      title: t('welcome.manager.staff.title'),
      message: t('welcome.manager.staff.message'),
    },
    {
      illustration: <PointsIllustration />,
      title: t('welcome.manager.points.title'),
      message: t('welcome.manager.points.message'),
    },
    {
      illustration: <AttendanceIllustration />,
      title: t('welcome.manager.attendance.title'),
      message: t('welcome.manager.attendance.message'),
    },
  ],
};

import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { UnreadAnnouncements } from '@/screens/announcements/UnreadAnnouncements';
import { HomeLeaveBalance } from '@/screens/leave/HomeLeaveBalance';
import { HomePatrols } from '@/screens/patrols/HomePatrols';
import { ToApproveCard } from '@/screens/requests/ToApproveCard';
import { NextTasks } from '@/screens/tasks/NextTasks';

import { CurrentShifts } from './CurrentShifts';
import { NextShifts } from './NextShifts';
import { Shortcuts } from './Shortcuts';

export function EmployeeHome(): ReactElement {
  return (
    <>
      <CurrentShifts />
      <UnreadAnnouncements />
      <ToApproveCard />
      <HomePatrols />
      <HomeLeaveBalance />
      <NextTasks />
      <NextShifts />
      <Shortcuts label={t('home.forYou')} routes={['Timesheet', 'Announcements', 'Accidents']} />
    </>
  );
}

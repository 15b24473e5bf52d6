import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { UnreadAnnouncements } from '@/screens/announcements/UnreadAnnouncements';
import { HomePatrols } from '@/screens/patrols/HomePatrols';
import { NextTasks } from '@/screens/tasks/NextTasks';
import type { ManagerOverview } from '@/services/generated/api';

import { CurrentShifts } from './CurrentShifts';
import { ManagerCounts } from './ManagerCounts';
import { NeedsAttention } from './NeedsAttention';
import { SetupChecklist } from './SetupChecklist';
import { Shortcuts } from './Shortcuts';
import { TodaysShifts } from './TodaysShifts';

export function ManagerHome({ overview }: { overview: ManagerOverview }): ReactElement {
  return (
    <>
      <CurrentShifts />
      <ManagerCounts overview={overview} />
      <UnreadAnnouncements />
      <SetupChecklist setup={overview.setup} />
      <NeedsAttention overview={overview} />
      <HomePatrols />
      <TodaysShifts attendance={overview.attendance} />
      <NextTasks />
      <Shortcuts
        label={t('home.manage')}
        routes={['Announcements', 'Points', 'Organization', 'Workflows', 'Holidays']}
      />
      <Shortcuts label={t('home.forYou')} routes={['MyShifts', 'Timesheet', 'Requests']} />
    </>
  );
}

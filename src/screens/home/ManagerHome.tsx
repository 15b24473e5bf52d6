import type { ReactElement } from 'react';

import { UnreadAnnouncements } from '@/screens/announcements/UnreadAnnouncements';
import { HomePatrols } from '@/screens/patrols/HomePatrols';
import { NextTasks } from '@/screens/tasks/NextTasks';
import type { ManagerOverview } from '@/services/generated/api';

import { CurrentShifts } from './CurrentShifts';
import { ManageLinks } from './ManageLinks';
import { ManagerCounts } from './ManagerCounts';
import { NeedsAttention } from './NeedsAttention';
import { SetupChecklist } from './SetupChecklist';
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
      <ManageLinks />
    </>
  );
}

import type { ReactElement } from 'react';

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
      <SetupChecklist setup={overview.setup} />
      <NeedsAttention overview={overview} />
      <TodaysShifts attendance={overview.attendance} />
      <ManageLinks />
    </>
  );
}

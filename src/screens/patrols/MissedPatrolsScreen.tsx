import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';

import { MissedPatrolList } from './MissedPatrolList';

export function MissedPatrolsScreen(): ReactElement {
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('patrols.scheduled.missedTitle')} />}
    >
      <MissedPatrolList />
    </Screen>
  );
}

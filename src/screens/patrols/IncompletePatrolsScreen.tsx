import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';

import { RunList } from './RunList';

export function IncompletePatrolsScreen(): ReactElement {
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('patrols.runs.incompleteTitle')} />}
    >
      <RunList filters={{ status: 'incomplete' }} />
    </Screen>
  );
}

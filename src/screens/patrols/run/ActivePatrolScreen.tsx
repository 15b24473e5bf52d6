import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

import { RunInProgress } from './RunInProgress';
import { RunSummary } from './RunSummary';

export function ActivePatrolScreen(): ReactElement {
  const { run, finishedRun } = useStore(useServices().patrolRecorder.store);
  if (run) return <RunInProgress run={run} />;
  if (finishedRun) return <RunSummary run={finishedRun} />;
  return (
    <Screen header={<ScreenHeader title={t('patrols.runs.title')} />}>
      <EmptyState
        icon="walk-outline"
        title={t('patrols.run.noneTitle')}
        message={t('patrols.run.noneMessage')}
      />
    </Screen>
  );
}

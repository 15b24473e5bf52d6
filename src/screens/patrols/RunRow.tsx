import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { PatrolRunSummary } from '@/services/generated/api';
import { formatTime } from '@/utils/dates';

import { RunStatusPill } from './RunStatusPill';

export function RunRow({ run }: { run: PatrolRunSummary }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const detail = t('patrols.runs.rowDetail', {
    time: formatTime(run.startedAt),
    scanned: run.scannedCount,
    total: run.checkpointCount,
  });
  return (
    <ListRow
      leading={isManager ? <Avatar name={run.employeeName} /> : <IconSquare icon="walk-outline" />}
      title={run.routeName}
      subtitle={isManager ? `${run.employeeName}\n${detail}` : detail}
      trailing={<RunStatusPill status={run.status} />}
      onPress={() => navigation.navigate('PatrolRunDetail', { runId: run.id })}
    />
  );
}

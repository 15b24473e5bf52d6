import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { useIsNarrow } from '@/components/useIsNarrow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { ScheduledPatrolSummary } from '@/services/generated/api';
import type { LocalRun } from '@/services/patrols/localRun';
import { formatTime } from '@/utils/dates';

export function ActiveRunRow({ run: { route, scans } }: { run: LocalRun }): ReactElement {
  const navigation = useNavigation();
  const resumeRun = (): void => navigation.navigate('ActivePatrol');
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={<IconSquare icon="walk-outline" tone="success" />}
      title={route.name}
      subtitle={t('patrols.progress', { scanned: scans.length, total: route.checkpoints.length })}
      // The whole row resumes the patrol, so a narrow line can do without the link.
      action={isNarrow ? undefined : { label: t('patrols.home.resume'), onPress: resumeRun }}
      onPress={resumeRun}
    />
  );
}

export function DuePatrolRow({ patrol }: { patrol: ScheduledPatrolSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconSquare icon="alarm-outline" tone="warning" />}
      title={patrol.routeName}
      subtitle={t('patrols.home.dueUntil', { time: formatTime(patrol.endsAt) })}
      trailing={<StatusPill tone="warning" label={t('patrols.home.due')} />}
      onPress={() => navigation.navigate('PatrolRoute', { routeId: patrol.routeId })}
    />
  );
}

import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import {
  countCheckpoints,
  findNextIndex,
  listCheckpointResults,
  type LocalRun,
} from '@/services/patrols/localRun';
import { spacing, useTheme } from '@/theme';
import { formatTime } from '@/utils/dates';

import { describeElapsedTime } from '../describePatrol';
import { PatrolMap } from '../PatrolMap';
import { CheckpointList } from './CheckpointList';
import { FinishButton } from './FinishButton';
import { ScanControls } from './ScanControls';
import { SkipSheet } from './SkipSheet';
import { SyncState } from './SyncState';

function RunHeader({ run: { route, startedAt } }: { run: LocalRun }): ReactElement {
  const isOnline = useIsOnline();
  const duration = describeElapsedTime(startedAt, useNow());
  return (
    <ScreenHeader
      title={route.name}
      subtitle={t('patrols.run.started', { time: formatTime(startedAt), duration })}
      trailing={!isOnline && <StatusPill tone="warning" label={t('patrols.run.offline')} />}
    />
  );
}

export function RunInProgress({ run }: { run: LocalRun }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { graphics } = useTheme().colors;
  const skipSheet = useSheet<number>();
  const skipIndex = skipSheet.subject ?? 0;
  const checkpoints = listCheckpointResults(run);
  const nextIndex = findNextIndex(checkpoints);
  const { scanned, skipped, open } = countCheckpoints(checkpoints);
  const total = checkpoints.length;
  const progress = t('patrols.progress', { scanned, total });
  const finishButton = <FinishButton openCount={open} />;
  return (
    <Screen
      isScrollable={false}
      hasOfflineBanner={false}
      header={<RunHeader run={run} />}
      footer={scanned < total ? <ScanControls finishButton={finishButton} /> : finishButton}
    >
      <View style={styles.content}>
        <PatrolMap checkpoints={checkpoints} nextIndex={nextIndex} style={styles.map} />
        <View style={styles.progress}>
          <View style={styles.progressTexts}>
            <Text variant="rowTitle">{progress}</Text>
            <SyncState runId={run.id} />
          </View>
          <ProgressBar
            label={progress}
            total={total}
            segments={[
              { value: scanned, color: graphics.success },
              { value: skipped, color: graphics.warning },
            ]}
          />
        </View>
        <CheckpointList checkpoints={checkpoints} nextIndex={nextIndex} onSkip={skipSheet.open} />
      </View>
      <SkipSheet
        key={skipSheet.key}
        isVisible={skipSheet.isVisible}
        checkpointIndex={skipIndex}
        name={checkpoints[skipIndex]?.name}
        onClose={skipSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md + 2,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  // On a short screen the map gives way to the checkpoints.
  map: { flexShrink: 1 },
  progress: { gap: spacing.sm },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SignalStatus } from '@/components/SignalStatus';
import { t } from '@/i18n';
import { listCheckpointResults, type FinishedRun } from '@/services/patrols/localRun';
import { spacing } from '@/theme';

import { CheckpointResults } from '../CheckpointResults';
import { describeRunTimes } from '../describePatrol';
import { SyncState } from './SyncState';

export function RunSummary({ run }: { run: FinishedRun }): ReactElement {
  const navigation = useNavigation();
  const isComplete = run.scans.length === run.route.checkpoints.length;
  return (
    <Screen
      header={
        <ScreenHeader
          title={run.route.name}
          subtitle={describeRunTimes(run.startedAt, run.endedAt)}
        />
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.result}>
        <SignalStatus
          icon={isComplete ? 'shield-checkmark-outline' : 'alert-circle-outline'}
          tone={isComplete ? 'success' : 'warning'}
          title={t(isComplete ? 'patrols.summary.complete' : 'patrols.summary.incomplete')}
        />
        <View style={styles.syncState}>
          <SyncState runId={run.id} />
        </View>
      </View>
      <CheckpointResults checkpoints={listCheckpointResults(run)} isEnded />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', marginTop: -spacing.md },
  syncState: { marginTop: -spacing.sm },
});

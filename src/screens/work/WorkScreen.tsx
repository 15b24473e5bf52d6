import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { InspectionsPane } from '@/screens/inspections/InspectionsPane';
import { PatrolsPane } from '@/screens/patrols/PatrolsPane';
import { TasksPane } from '@/screens/tasks/TasksPane';
import { spacing } from '@/theme';

const SEGMENTS = ['tasks', 'patrols', 'inspections'] as const;
type Segment = (typeof SEGMENTS)[number];

const PANES: Record<Segment, ComponentType> = {
  tasks: TasksPane,
  patrols: PatrolsPane,
  inspections: InspectionsPane,
};

function PendingRecordsButton(): ReactElement {
  const navigation = useNavigation();
  const unsentCount = useOutboxEntries().filter(({ state }) => state !== 'synced').length;
  return (
    <IconButton
      icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
      label={t('outbox.title')}
      count={unsentCount}
      onPress={() => navigation.navigate('PendingRecords')}
    />
  );
}

export function WorkScreen({
  route,
}: StaticScreenProps<{ segment: Segment } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { companyName } = useAccount();
  const segment = route.params?.segment ?? 'tasks';
  const Pane = PANES[segment];
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('work.title')}
          subtitle={companyName}
          trailing={<PendingRecordsButton />}
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={t('work.segmentsLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`work.segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ segment: value }))}
        />
      </View>
      <Pane />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

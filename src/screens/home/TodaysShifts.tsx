import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { ShiftRow } from '@/screens/shifts/ShiftRow';
import type { Attendance, ShiftCounts } from '@/services/generated/api';
import { spacing, useTheme } from '@/theme';

function AttendanceCard({ counts }: { counts: ShiftCounts }): ReactElement {
  const { graphics } = useTheme().colors;
  const title = t('home.onShiftOfTotal', counts);
  return (
    <Card>
      <View style={styles.summary}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" color="secondary">
          {t('home.notInAndLater', counts)}
        </Text>
      </View>
      <ProgressBar
        label={title}
        total={counts.total}
        segments={[
          { value: counts.onShift, color: graphics.success },
          { value: counts.notIn, color: graphics.danger },
        ]}
      />
    </Card>
  );
}

export function TodaysShifts({ attendance }: { attendance: Attendance }): ReactElement {
  const navigation = useNavigation();
  const { counts, shifts } = attendance;
  return (
    <Section
      label={t('home.todaysShifts')}
      action={{ label: t('home.schedule'), onPress: () => navigation.navigate('Schedule') }}
    >
      {counts.total === 0 ? (
        <EmptyState
          isCompact
          icon="calendar-outline"
          title={t('home.noShiftsTitle')}
          message={t('home.noShiftsMessage')}
          action={{ label: t('home.planShift'), onPress: () => navigation.navigate('ShiftForm') }}
        />
      ) : (
        <AttendanceCard counts={counts} />
      )}
      {shifts.length > 0 && (
        <ListCard>
          {shifts.map((shift) => (
            <ShiftRow key={shift.id} shift={shift} variant="staff" />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import type { SetupProgress } from '@/services/generated/api';
import { spacing } from '@/theme';

interface SetupStep {
  key: keyof SetupProgress;
  icon: IconName;
  openScreen(): void;
}

/** Shown until the company has planned its first shift. */
export function SetupChecklist({ setup }: { setup: SetupProgress }): ReactElement | null {
  const { navigate } = useNavigation();
  if (setup.hasShifts) return null;

  const steps: SetupStep[] = [
    {
      key: 'hasDepartments',
      icon: 'business-outline',
      openScreen: () => navigate('Organization', { kind: 'department' }),
    },
    {
      key: 'hasTitles',
      icon: 'ribbon-outline',
      openScreen: () => navigate('Organization', { kind: 'title' }),
    },
    { key: 'hasStaff', icon: 'person-add-outline', openScreen: () => navigate('EmployeeForm') },
    { key: 'hasPoints', icon: 'location-outline', openScreen: () => navigate('PointForm') },
    { key: 'hasShifts', icon: 'calendar-outline', openScreen: () => navigate('ShiftForm') },
  ];
  const doneCount = steps.filter(({ key }) => setup[key]).length;
  const progressLabel = t('home.setup.progress', { done: doneCount, total: steps.length });

  return (
    <Section label={t('home.setup.title')}>
      <ListCard>
        <ListRow title={progressLabel}>
          <View style={styles.progress}>
            <ProgressBar
              label={progressLabel}
              segments={[{ value: doneCount }]}
              total={steps.length}
            />
          </View>
        </ListRow>
        {steps.map(({ key, icon, openScreen }) => (
          <ListRow
            key={key}
            leading={
              <IconSquare
                icon={setup[key] ? 'checkmark' : icon}
                tone={setup[key] ? 'success' : 'accent'}
              />
            }
            title={t(`home.setup.${key}.title`)}
            subtitle={t(`home.setup.${key}.hint`)}
            trailing={
              setup[key] ? <StatusPill tone="success" label={t('common.done')} /> : undefined
            }
            onPress={openScreen}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm, marginBottom: spacing.xs } });

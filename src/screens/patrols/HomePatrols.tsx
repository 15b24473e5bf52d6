import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useActiveRun } from '@/hooks/useActivePatrol';
import { useHome } from '@/hooks/useHome';
import { useDuePatrols } from '@/hooks/usePatrols';
import { t } from '@/i18n';

import { ActiveRunRow, DuePatrolRow } from './CurrentPatrolRows';

const MAX_DUE_ROW_COUNT = 3;

export function HomePatrols(): ReactElement | null {
  const navigation = useNavigation();
  const run = useActiveRun();
  const duePatrols = useDuePatrols();
  const { missedCount = 0, incompleteCount = 0 } = useHome().data?.patrols ?? {};
  const hiddenCount = duePatrols.length - MAX_DUE_ROW_COUNT;
  if (!run && duePatrols.length + missedCount + incompleteCount === 0) return null;
  return (
    <Section label={t('patrols.title')}>
      <ListCard>
        {run && <ActiveRunRow run={run} />}
        {missedCount > 0 && (
          <ListRow
            leading={<IconSquare icon="close-circle-outline" tone="danger" />}
            title={t('patrols.home.missed', { count: missedCount })}
            subtitle={t('patrols.home.recent')}
            onPress={() => navigation.navigate('MissedPatrols')}
          />
        )}
        {incompleteCount > 0 && (
          <ListRow
            leading={<IconSquare icon="alert-circle-outline" tone="orange" />}
            title={t('patrols.home.incomplete', { count: incompleteCount })}
            subtitle={t('patrols.home.recent')}
            onPress={() => navigation.navigate('IncompletePatrols')}
          />
        )}
        {duePatrols.slice(0, MAX_DUE_ROW_COUNT).map((patrol) => (
          <DuePatrolRow key={patrol.id} patrol={patrol} />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <Text variant="detail" color="secondary" align="center">
          {t('patrols.home.moreDue', { count: hiddenCount })}
        </Text>
      )}
    </Section>
  );
}

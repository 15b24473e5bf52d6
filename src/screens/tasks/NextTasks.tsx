import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { useIsManager } from '@/hooks/useServices';
import { useHomeTasks } from '@/hooks/useTasks';
import { t } from '@/i18n';

import { TaskRow } from './TaskRow';

const ROW_COUNT = 3;

export function NextTasks(): ReactElement | null {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const tasks = useHomeTasks();

  if (isManager && tasks.length === 0) return null;
  return (
    <Section
      label={t('tasks.next')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('tasks.seeAll'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'WorkTab', params: { segment: 'tasks' } }),
      }}
    >
      {tasks.length === 0 ? (
        <EmptyState
          isCompact
          icon="checkmark-done-outline"
          tone="success"
          title={t('tasks.empty.open')}
          message={t('tasks.empty.ownMessage')}
        />
      ) : (
        <ListCard>
          {tasks.slice(0, ROW_COUNT).map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

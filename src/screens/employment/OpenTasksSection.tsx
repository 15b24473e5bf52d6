import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useTasks } from '@/hooks/useTasks';
import { t } from '@/i18n';

import { TaskRow } from '../tasks/TaskRow';

/** The tasks that a leaver's manager has to reassign. */
export function OpenTasksSection({ employeeId }: { employeeId: string }): ReactElement {
  return (
    <Section label={t('employment.exit.openTasks')}>
      <SectionRows
        query={useTasks({ assigneeId: employeeId, status: 'open' })}
        renderItem={(task) => <TaskRow task={task} />}
        empty={
          <EmptyState
            isCompact
            icon="checkbox-outline"
            tone="neutral"
            title={t('employment.exit.noOpenTasks')}
          />
        }
      />
    </Section>
  );
}

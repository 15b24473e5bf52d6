import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { TaskDetail } from '@/services/generated/api';
import { deleteTask } from '@/services/operations/tasks';

export function DeleteTaskButton({ task }: { task: TaskDetail }): ReactElement {
  const { id, title, assigneeName } = task;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('tasks.deleteTitle'),
      message: t('tasks.deleteMessage', { title, name: assigneeName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () => outbox.submitEntry(deleteTask, { id }, { title, detail: t('tasks.delete') }),
    sentMessage: t('tasks.deleted'),
    onDone: navigation.goBack,
  });
  return <Button variant="danger" icon="trash-outline" label={t('tasks.delete')} {...deletion} />;
}

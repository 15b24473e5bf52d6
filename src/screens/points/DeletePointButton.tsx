import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { PointDetail } from '@/services/generated/api';
import { deletePoint } from '@/services/operations/points';

export function DeletePointButton({ point }: { point: PointDetail }): ReactElement {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { id, name } = point;
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('points.deleteTitle', { name }),
      message: t('points.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(deletePoint, { id }, { title: name, detail: t('points.delete') }),
    sentMessage: t('points.deleted'),
    onDone: navigation.goBack,
  });
  return <Button variant="danger" icon="trash-outline" label={t('points.delete')} {...deletion} />;
}

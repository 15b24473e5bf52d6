import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { PatrolRouteCheck } from '@/services/generated/api';
import { deletePatrolRoute } from '@/services/operations/patrols';

export function DeleteRouteButton({
  route: { id, name },
}: {
  route: PatrolRouteCheck;
}): ReactElement {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const label = t('patrols.routes.delete');
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('patrols.routes.deleteTitle', { name }),
      message: t('patrols.routes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () => outbox.submitEntry(deletePatrolRoute, { id }, { title: name, detail: label }),
    sentMessage: t('patrols.routes.deleted'),
    onDone: navigation.goBack,
  });
  return <Button variant="danger" icon="trash-outline" label={label} {...deletion} />;
}

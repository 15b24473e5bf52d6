import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { deleteInspectionPlan } from '@/services/operations/inspections';

export function DeletePlanButton({ plan }: { plan: InspectionPlanDetail }): ReactElement {
  const { id, name } = plan;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const label = t('inspections.plan.delete');
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('inspections.plan.deleteTitle'),
      message: t('inspections.plan.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () => outbox.submitEntry(deleteInspectionPlan, { id }, { title: name, detail: label }),
    sentMessage: t('inspections.plan.deleted'),
    onDone: navigation.goBack,
  });
  return <Button variant="danger" icon="trash-outline" label={label} {...deletion} />;
}

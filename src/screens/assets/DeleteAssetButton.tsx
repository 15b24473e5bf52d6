import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';
import { deleteAsset } from '@/services/operations/assets';

interface DeleteAssetButtonProps {
  asset: AssetSummary;
  onDeleted(): void;
}

export function DeleteAssetButton({ asset, onDeleted }: DeleteAssetButtonProps): ReactElement {
  const { id, item } = asset;
  const outbox = useOutbox();
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('assets.deleteTitle', { item }),
      message: t('assets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(deleteAsset, { id }, { title: item, detail: t('assets.delete') }),
    sentMessage: t('assets.deleted'),
    onDone: onDeleted,
  });
  return <Button variant="danger" icon="trash-outline" label={t('assets.delete')} {...deletion} />;
}

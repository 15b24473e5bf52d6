import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';
import { updateAsset } from '@/services/operations/assets';
import { getToday } from '@/utils/dates';

import { AssetRow } from './AssetRow';

interface ManagedAssetRowProps {
  asset: AssetSummary;
  showsHolder?: boolean;
}

/** An `AssetRow` that a manager can open, or mark as returned. */
export function ManagedAssetRow({ asset, showsHolder }: ManagedAssetRowProps): ReactElement {
  const { id, item } = asset;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { onPress } = useConfirmedAction({
    confirmation: {
      title: t('assets.returnTitle', { item }),
      message: t('assets.returnMessage', { name: asset.employeeName }),
      confirmLabel: t('assets.returnConfirm'),
    },
    submit: () =>
      outbox.submitEntry(
        updateAsset,
        { id, body: { returnedAt: getToday() } },
        { title: item, detail: t('assets.returnConfirm') },
      ),
    sentMessage: t('assets.returnSaved'),
  });
  const returnAction = {
    label: t('assets.return'),
    accessibilityLabel: t('assets.returnLabel', { item }),
    onPress,
  };
  const canReturn = !asset.returnedAt && asset.givenAt <= getToday();
  return (
    <AssetRow
      asset={asset}
      showsHolder={showsHolder}
      action={canReturn ? returnAction : undefined}
      onPress={() => navigation.navigate('AssetForm', { asset })}
    />
  );
}

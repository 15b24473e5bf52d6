import type { ComponentProps, ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

export const ASSET_ICON = { icon: 'cube-outline', tone: 'orange' } as const;

interface AssetRowProps extends Pick<ComponentProps<typeof ListRow>, 'action' | 'onPress'> {
  asset: AssetSummary;
  showsHolder?: boolean;
}

export function AssetRow({ asset, showsHolder = false, ...rowProps }: AssetRowProps): ReactElement {
  const { returnedAt } = asset;
  const isOverdue = !returnedAt && asset.employeeStatus === 'exited';
  const dateText = returnedAt
    ? t('assets.returnedOn', { date: formatDate(returnedAt) })
    : t('assets.givenOn', { date: formatDate(asset.givenAt) });
  return (
    <ListRow
      {...rowProps}
      leading={
        returnedAt ? <IconSquare icon="checkmark" tone="neutral" /> : <IconSquare {...ASSET_ICON} />
      }
      title={asset.item}
      subtitle={showsHolder ? asset.employeeName : null}
      subtitleColor="default"
    >
      <Text variant="detail" color="secondary">
        {joinDetails(asset.serial, dateText)}
      </Text>
      {isOverdue && (
        <Text variant="label" color="danger">
          {t('assets.overdue')}
        </Text>
      )}
    </ListRow>
  );
}

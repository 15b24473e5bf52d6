import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';

export const ASSET_ICON = { icon: 'cube-outline', tone: 'orange' } as const;
const RETURNED_ICON = { icon: 'checkmark', tone: 'neutral' } as const;

interface AssetRowProps extends Pick<ComponentProps<typeof ListRow>, 'action' | 'onPress'> {
  asset: AssetSummary;
  showsHolder?: boolean;
}

export function AssetRow({ asset, showsHolder = false, ...rowProps }: AssetRowProps): ReactElement {
  const { returnedAt } = asset;
  // A narrow line has no room for the texts between an icon and a link.
  const hasIcon = !useIsNarrow();
  const isOverdue = !returnedAt && asset.employeeStatus === 'exited';
  const dateText = returnedAt
    ? t('assets.returnedOn', { date: formatDate(returnedAt) })
    : t('assets.givenOn', { date: formatDate(asset.givenAt) });
  return (
    <ListRow
      {...rowProps}
      leading={hasIcon && <IconSquare {...(returnedAt ? RETURNED_ICON : ASSET_ICON)} />}
      title={asset.item}
      subtitle={showsHolder ? asset.employeeName : null}
      subtitleColor="default"
    >
      <View style={styles.details}>
        {asset.serial ? (
          <Text variant="detail" color="secondary">
            {asset.serial}
          </Text>
        ) : null}
        <Text variant="detail" color="secondary">
          {dateText}
        </Text>
      </View>
      {isOverdue && (
        <Text variant="label" color="danger">
          {t('assets.overdue')}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});

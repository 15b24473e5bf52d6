import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';

import { ROW_INSET } from './Divider';
import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('components.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius="iconSquare" />
            <View style={styles.texts}>
              <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={14} />
              <Skeleton width={index % 2 === 0 ? '40%' : '70%'} height={10} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md - 1,
  },
  texts: { flex: 1, gap: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useApprovalCounts } from '@/hooks/useRequests';
import { t } from '@/i18n';

export function ToApproveCard(): ReactElement | null {
  const navigation = useNavigation();
  const { requestCount } = useApprovalCounts();
  if (requestCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconSquare icon="checkmark-done-outline" tone="accent" />}
        title={t('approvals.toApprove')}
        subtitle={t('approvals.waiting', { count: requestCount })}
        onPress={() => navigation.navigate('ToApprove')}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { useToApproveCount } from '@/hooks/useRequests';
import { t } from '@/i18n';

export function ToApproveTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <StatTile
      icon="checkmark-done-outline"
      tone="accent"
      figure={useToApproveCount()}
      label={t('approvals.toApprove')}
      onPress={() => navigation.navigate('Tabs', { screen: 'ApprovalsTab' })}
    />
  );
}

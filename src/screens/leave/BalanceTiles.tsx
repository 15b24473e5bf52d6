import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import type { LeaveBalance } from '@/services/generated/api';

const TILE_HEIGHT = 74;

export function getBalanceLabel(balance: LeaveBalance | undefined): string {
  if (!balance?.pending) return t('leave.balance.title');
  return t('leave.balance.titleWithPending', { pending: balance.pending });
}

export function BalanceTiles({ balance }: { balance: LeaveBalance }): ReactElement {
  return (
    <Row>
      <StatTile figure={balance.earned} label={t('leave.balance.earned')} />
      <StatTile figure={balance.used} label={t('leave.balance.used')} />
      <StatTile
        figure={balance.remaining}
        figureColor={balance.remaining < 0 ? 'danger' : 'accent'}
        label={t('leave.balance.remaining')}
      />
    </Row>
  );
}

export function BalanceSkeleton(): ReactElement {
  return <Skeleton height={TILE_HEIGHT} radius="card" />;
}

import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useAssets } from '@/hooks/useAssets';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';

import { AssetRow } from './AssetRow';

export function OwnAssetsSection(): ReactElement {
  const { employeeId } = useAccount();
  return (
    <Section label={t('assets.own')}>
      <SectionRows
        query={useAssets({ employeeId, isReturned: false })}
        renderItem={(asset) => <AssetRow asset={asset} />}
        empty={
          <EmptyState
            isCompact
            icon="cube-outline"
            tone="neutral"
            title={t('assets.none')}
            message={t('assets.ownEmptyMessage')}
          />
        }
      />
    </Section>
  );
}

import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';

import { ManagedAssetRow } from './ManagedAssetRow';

export function UnreturnedAssetsSection({ employeeId }: { employeeId: string }): ReactElement {
  return (
    <Section label={t('assets.toReturn')}>
      <SectionRows
        query={useAssets({ employeeId, isReturned: false })}
        renderItem={(asset) => <ManagedAssetRow asset={asset} />}
        empty={
          <EmptyState
            isCompact
            icon="cube-outline"
            tone="neutral"
            title={t('assets.nothingToReturn')}
          />
        }
      />
    </Section>
  );
}

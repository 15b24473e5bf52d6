import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SectionRows } from '@/components/SectionRows';
import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';

import { ManagedAssetRow } from './ManagedAssetRow';
import { UnsentAssets } from './UnsentAssets';

export function EmployeeAssetsSection({ employee }: { employee: EmployeeDetail }): ReactElement {
  const navigation = useNavigation();
  const assignAction = {
    label: t('assets.assign'),
    onPress: () =>
      navigation.navigate('AssetForm', { holder: { id: employee.id, name: employee.fullName } }),
  };
  return (
    <Section
      label={t('assets.title')}
      action={employee.status === 'active' ? assignAction : undefined}
    >
      <UnsentAssets />
      <SectionRows
        query={useAssets({ employeeId: employee.id })}
        renderItem={(asset) => <ManagedAssetRow asset={asset} />}
        empty={<EmptyState isCompact icon="cube-outline" tone="neutral" title={t('assets.none')} />}
      />
    </Section>
  );
}

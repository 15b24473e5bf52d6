import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useRegions } from '@/hooks/useRegions';
import { t } from '@/i18n';

import { CompanySetupForm } from './CompanySetupForm';
import type { SignInScreenProps } from './types';

export function CompanySetupScreen({ route }: SignInScreenProps<'CompanySetup'>): ReactElement {
  const regions = useRegions();
  const header = (
    <ScreenHeader
      title={t('signIn.companySetup.title')}
      subtitle={t('signIn.companySetup.subtitle')}
    />
  );
  if (!regions.data) {
    return (
      <Screen header={header} hasOfflineBanner={false}>
        <QueryFallback query={regions} />
      </Screen>
    );
  }
  return (
    <CompanySetupForm header={header} regions={regions.data} setupToken={route.params.setupToken} />
  );
}

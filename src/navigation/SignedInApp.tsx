import { createStaticNavigation } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement } from 'react';

import { usePatrolRecording } from '@/hooks/useActivePatrol';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useColleaguePrefetch } from '@/hooks/useColleagues';
import { useAccountRefresh } from '@/hooks/useHome';
import { useInspectionPlanPrefetch } from '@/hooks/useInspectionPlans';
import { usePatrolRoutePrefetch } from '@/hooks/usePatrols';
import { AccountContext, ServicesContext, useConfig } from '@/hooks/useServices';
import { usePushMessages } from '@/screens/notifications/usePushMessages';
import { WelcomeGate } from '@/screens/welcome/WelcomeGate';
import { createAccountServices } from '@/services/accountServices';
import type { SignedIn } from '@/services/generated/api';
import { createPersistOptions } from '@/services/queryCache';
import { isCurrentSession } from '@/services/session';

import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

const Navigation = createStaticNavigation(RootStack);

function SignedInScreens(): ReactElement {
  const theme = useNavigationTheme();
  useBackgroundSync();
  useAccountRefresh();
  useColleaguePrefetch();
  useInspectionPlanPrefetch();
  usePatrolRoutePrefetch();
  usePatrolRecording();
  usePushMessages();
  return (
    <WelcomeGate>
      <Navigation theme={theme} />
    </WelcomeGate>
  );
}

/** Render it with `key={token}`, so that each session gets its own services. */
export function SignedInApp({ token, account }: Pick<SignedIn, 'token' | 'account'>): ReactElement {
  const config = useConfig();
  const [services] = useState(() => createAccountServices(config, token, account.employeeId));
  const [persistOptions] = useState(() =>
    createPersistOptions(account.employeeId, () => isCurrentSession(token)),
  );
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <PersistQueryClientProvider client={services.queryClient} persistOptions={persistOptions}>
          <SignedInScreens />
        </PersistQueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}

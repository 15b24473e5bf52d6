import { useState, type ReactNode } from 'react';

import { Carousel } from '@/components/Carousel';
import { useArePreferencesLoaded } from '@/hooks/useArePreferencesLoaded';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { WELCOME_PAGES } from './welcomePages';

/** Shows the role's welcome pages in place of `children`, once on each phone. */
export function WelcomeGate({ children }: { children: ReactNode }): ReactNode {
  // The role at launch, so that a promotion does not unmount a screen that is in use.
  const [role] = useState(useAccount().role);
  const seenWelcomeRoles = usePreferencesStore((state) => state.seenWelcomeRoles);
  const arePreferencesLoaded = useArePreferencesLoaded();

  function markWelcomeSeen(): void {
    usePreferencesStore.setState({ seenWelcomeRoles: [...seenWelcomeRoles, role] });
  }

  if (!arePreferencesLoaded) return null;
  if (seenWelcomeRoles.includes(role)) return children;
  return (
    <Carousel
      pages={WELCOME_PAGES[role]}
      finishLabel={t('welcome.getStarted')}
      onFinish={markWelcomeSeen}
    />
  );
}

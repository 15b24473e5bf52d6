import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEmployee } from '@/hooks/useEmployees';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';

import { IdentityCard } from './IdentityCard';
import { PersonalDataSection } from './PersonalDataSection';
import { ShortcutsCard } from './ShortcutsCard';
import { SignOutButton } from './SignOutButton';
import { ThemeSection } from './ThemeSection';

/** Each section has its own loading and error state, so theme and sign-out always work. */
export function ProfileScreen(): ReactElement {
  const employee = useEmployee(useAccount().employeeId);
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />} onRefresh={employee.refetch}>
      <IdentityCard />
      <PersonalDataSection query={employee} />
      <ShortcutsCard />
      <ThemeSection />
      <SignOutButton />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';

import { OwnAssetsSection } from '../assets/OwnAssetsSection';
import { LeaveBalanceSection } from '../leave/LeaveBalanceSection';
import { BankAccountSection } from '../staff/BankAccountSection';
import { IdentityCard } from '../staff/IdentityCard';
import { PersonalDataSection } from './PersonalDataSection';
import { ShortcutsCard } from './ShortcutsCard';
import { SignOutButton } from './SignOutButton';
import { ThemeSection } from './ThemeSection';

/** Each section has its own loading and error state, so theme and sign-out always work. */
export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { employeeId } = account;
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />} onRefresh={useRefreshAll()}>
      <IdentityCard person={account} />
      <LeaveBalanceSection employeeId={employeeId} />
      <PersonalDataSection />
      <BankAccountSection employeeId={employeeId} onEdit={() => navigation.navigate('Iban')} />
      <OwnAssetsSection />
      <ShortcutsCard />
      <ThemeSection />
      <SignOutButton />
    </Screen>
  );
}

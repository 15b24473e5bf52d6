import { createContext, useContext, type Context } from 'react';

import type { AppConfig } from '@/config';
import type { AccountServices } from '@/services/accountServices';
import type { Account } from '@/services/generated/api';

export const ConfigContext = createContext<AppConfig | null>(null);
export const ServicesContext = createContext<AccountServices | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`The component is rendered outside ${name}`);
  return value;
}

export function useConfig(): AppConfig {
  return useRequiredContext(ConfigContext, 'ConfigContext');
}

export function useServices(): AccountServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useIsManager(): boolean {
  return useAccount().role === 'manager';
}

export function useIsEmployee(): boolean {
  return useAccount().role === 'employee';
}

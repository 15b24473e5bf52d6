import { getYear } from '@/utils/leaveDates';

import { useAssets } from './useAssets';
import { useEmployee } from './useEmployees';
import { useLeaveBalance } from './useLeave';
import { useAccount } from './useServices';

/** Fills Profile's persisted queries, so that even its first visit works offline. */
export function usePreloadProfile(): void {
  const { employeeId } = useAccount();
  const options = { isPreload: true };
  useEmployee(employeeId, options);
  useLeaveBalance(employeeId, getYear(), options);
  useAssets({ employeeId, isReturned: false }, options);
}

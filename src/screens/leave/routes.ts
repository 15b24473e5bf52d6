import { HolidaysScreen } from './HolidaysScreen';
import { LeaveAdjustmentScreen } from './LeaveAdjustmentScreen';
import { LeaveBalanceScreen } from './LeaveBalanceScreen';

export const leaveRoutes = {
  Holidays: HolidaysScreen,
  LeaveAdjustmentForm: LeaveAdjustmentScreen,
  LeaveBalance: LeaveBalanceScreen,
};

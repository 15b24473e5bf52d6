import { MyShiftsScreen } from './MyShiftsScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';

export const shiftRoutes = { MyShifts: MyShiftsScreen, ShiftDetail: ShiftDetailScreen };

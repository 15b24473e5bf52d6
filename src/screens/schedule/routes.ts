import { CopyWeekScreen } from './CopyWeekScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { ShiftFormScreen } from './ShiftFormScreen';

export const scheduleRoutes = {
  Schedule: ScheduleScreen,
  ShiftForm: ShiftFormScreen,
  CopyWeek: CopyWeekScreen,
};

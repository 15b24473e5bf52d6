import { ScheduleScreen } from './ScheduleScreen';
import { ShiftFormScreen } from './ShiftFormScreen';

export const scheduleRoutes = { Schedule: ScheduleScreen, ShiftForm: ShiftFormScreen };

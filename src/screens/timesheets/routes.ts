import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

export const timesheetRoutes = { Timesheet: TimesheetScreen, Timesheets: TimesheetsScreen };

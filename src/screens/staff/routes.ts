import { EmployeeDetailScreen } from './EmployeeDetailScreen';
import { EmployeeFormScreen } from './EmployeeFormScreen';

export const staffRoutes = {
  EmployeeDetail: EmployeeDetailScreen,
  EmployeeForm: EmployeeFormScreen,
};

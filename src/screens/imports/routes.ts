import { StaffImportScreen } from './StaffImportScreen';

export const importRoutes = { StaffImport: StaffImportScreen };

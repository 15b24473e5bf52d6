import { CompanySettingsScreen } from './CompanySettingsScreen';

export const companyRoutes = { CompanySettings: CompanySettingsScreen };

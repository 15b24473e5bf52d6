import { OrganizationScreen } from './OrganizationScreen';

export const organizationRoutes = { Organization: OrganizationScreen };

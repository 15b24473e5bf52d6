import { companySetupSchema } from './signIn';

export const companySchema = companySetupSchema.omit({ managerName: true });

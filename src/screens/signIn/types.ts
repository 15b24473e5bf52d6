import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ErrorCode } from '@/services/errors';
import type { Role, SetupRequired } from '@/services/generated/api';

export type SignInParamList = {
  /** `reason` says why the last session or sign-in attempt ended. */
  Email: { reason?: ErrorCode };
  Code: { email: string; role: Role };
  CompanyChoice: SetupRequired;
  CompanySetup: Pick<SetupRequired, 'setupToken'>;
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { ApiError, type ErrorCode } from '@/services/errors';

import type { SignInParamList } from './types';

const RESTART_CODES: ErrorCode[] = ['unknown_email', 'employee_exited', 'invalid_token'];

/** The code of an error after which only a new sign-in code can help. */
export function getRestartReason(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError && RESTART_CODES.includes(error.code) ? error.code : undefined;
}

/** Returns to the first screen, with the reason, once `error` has ended this attempt. */
export function useSignInRestart(error: unknown): void {
  const navigation = useNavigation<NativeStackNavigationProp<SignInParamList>>();
  const reason = getRestartReason(error);
  useEffect(() => {
    if (reason) navigation.popTo('Email', { reason });
  }, [navigation, reason]);
}

export const signIn = {};

export const signInErrors = {
  code_expired: 'This code no longer works. Ask for a new one.',
  employee_exited: 'Your employment has ended, so you can no longer sign in.',
  invalid_token: 'Your sign-in has expired. Sign in again to continue.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  too_many_codes: 'Too many codes were requested. Use the last one you received, or try later.',
  unknown_email: 'Ask your manager to add you.',
  wrong_code: "That code isn't right. Attempts left: %{remainingAttempts}.",
};

export const signIn = {
  title: 'Welcome to Shiftmark',
  taglines: {
    employee: 'Your shifts, patrols and time off.\nWorks with or without signal.',
    manager: 'Your team, shifts and approvals.\nSee who is on site right now.',
  },
  role: 'Sign in as',
  email: 'Work e-mail',
  emailPlaceholder: 'name@company.com',
  emailHints: {
    employee: "We'll send you a six-digit code. No password needed.",
    manager: "We'll send you a six-digit code. New here? You'll set up your company next.",
  },
  sendCode: 'Send code',
  enterLastCode: 'Enter my last code',
  unknownEmailHint: "This address isn't on a staff list yet. Try again once you've been added.",
  code: {
    title: 'Check your e-mail',
    sentTo: 'We sent a six-digit code to',
    label: 'Six-digit code',
    hint: 'It works for 10 minutes. Not there? Check your spam.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in %{seconds}s',
    resent: 'A new code is on its way.',
    changeAddress: 'Change address',
  },
  companyChoice: {
    severalCompanies: {
      title: 'Choose a company',
      message: "You're on more than one staff list. Where are you working today?",
    },
    employeeOnly: {
      title: "You're on a team",
      message: 'Your company added you as an employee. Continue as one, or start your own company.',
    },
    memberships: { one: 'Your company', other: 'Your companies' },
    continueAs: { manager: 'Continue as a manager', employee: 'Continue as an employee' },
    newCompany: 'New company',
    create: 'Create a company',
  },
  companySetup: {
    title: 'Set up your company',
    subtitle: "You'll be its first manager",
    name: 'Company name',
    managerName: 'Your full name',
    country: 'Country',
    countryHint: 'Sets your currency and public holidays.',
    timeZone: 'Time zone',
    timeZoneHint: 'Everyone sees shifts and clock-ins in this time zone.',
    submit: 'Create company',
  },
};

export const signInErrors = {
  code_expired: 'This code no longer works. Ask for a new one.',
  employee_exited: 'Your employment has ended, so you can no longer sign in.',
  invalid_token: 'Your sign-in has expired. Sign in again to continue.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  too_many_codes: 'Too many codes were requested. Use the last one you received, or try later.',
  unknown_email: 'Ask your manager to add you.',
  wrong_code: "That code isn't right. Attempts left: %{remainingAttempts}.",
};

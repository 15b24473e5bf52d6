export const staff = {};

export const staffErrors = {
  duplicate_email: 'Someone on your staff already has this e-mail address.',
  employee_not_active: '%{fullName} has left the company.',
  last_manager: 'A company needs at least one manager. Make someone else a manager first.',
};

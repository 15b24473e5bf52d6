export const requests = {};

export const requestErrors = {
  already_resigning: 'You already have a resignation waiting, or an exit date.',
  overtime_duration: 'Overtime must end after it starts and last 12 hours at most.',
  overtime_overlap: 'There is already overtime at this time.',
  request_already_decided: '%{fullName} has already decided this.',
  request_cancelled: 'This request has been cancelled.',
  request_not_pending: 'This request has been decided. Ask a manager to cancel it.',
  resignation_date: 'Choose today or a later day.',
};

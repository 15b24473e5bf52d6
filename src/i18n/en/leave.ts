export const leave = {};

export const leaveErrors = {
  cover_away: '%{fullName} is away on these days too. Choose someone else.',
  cover_is_requester: 'Choose someone other than the person who is away.',
  half_day_range: 'A half day starts and ends on the same day.',
  insufficient_balance: {
    zero: 'No leave days are left in %{year}.',
    one: 'Only 1 day is left in %{year}.',
    other: 'Only %{count} days are left in %{year}.',
  },
  leave_overlap: 'There is already leave on these days.',
  leave_range: 'The last day must be on or after the first, and within a year of it.',
  no_working_days: 'Choose at least one working day.',
};

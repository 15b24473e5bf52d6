export const employment = {};

export const employmentErrors = {
  employee_still_active: '%{fullName} still works here.',
  entry_already_applied: 'This has already taken effect, so it can no longer be cancelled.',
  entry_too_early: "This date can't be before their latest hire, transfer or exit.",
  hire_date_out_of_order: "The hire date can't move past another step in their history.",
  invalid_iban: "This isn't a valid IBAN. Check it for a missing or mistyped character.",
  transfer_after_exit: 'This is after their last day.',
  transfer_unchanged: 'Choose a new department or a new title.',
};

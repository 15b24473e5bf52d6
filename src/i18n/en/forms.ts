export const forms = {
  checkFields: 'Check the fields marked in red.',
  discardTitle: 'Discard your changes?',
  discardMessage: "What you entered here won't be saved.",
  keepEditing: 'Keep editing',
  required: 'Fill this in.',
  choiceRequired: 'Choose one.',
  tooLong: 'Use at most %{max} characters.',
  invalidEmail: 'Enter an e-mail address like name@company.com.',
  invalidNumber: 'Enter a number from %{min} to %{max}.',
};

export const schedule = {};

export const scheduleErrors = {
  shift_already_started: 'This shift has started, so it can no longer be changed or deleted.',
  shift_duration: 'A shift can last up to 24 hours.',
  shift_overlap: 'This person already has a shift at that time.',
};

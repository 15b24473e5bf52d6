export const patrols = {};

export const patrolErrors = {
  duplicate_checkpoint_tag: '%{firstName} and %{secondName} have the same tag.',
  patrol_report_too_large: 'This period has too many patrols for one report. Choose a shorter one.',
  patrol_time_in_future: "This phone's clock is ahead. Correct it, then retry later.",
  unknown_checkpoint: "This patrol has a scan that doesn't belong to its route.",
};

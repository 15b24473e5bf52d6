export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  hours: '%{hours}h',
  minutes: '%{minutes}m',
  hoursAndMinutes: '%{hours}h %{minutes}m',
};

export const tabs = {
  home: 'Home',
  profile: 'Profile',
  staff: 'Staff',
};

export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  openProfile: 'Open profile',
  nextShifts: 'Next shifts',
  onShiftNow: 'On shift now',
  needsAttention: 'Needs attention',
  notInYet: 'Not in yet · %{pointName}, %{time}',
  todaysShifts: "Today's shifts",
  schedule: 'Schedule',
  onShiftOfTotal: '%{onShift} of %{total} on shift',
  notInAndLater: '%{notIn} not in · %{later} later',
  noShiftsTitle: 'No shifts today',
  noShiftsMessage: 'Plan one and see who clocks in.',
  planShift: 'Plan a shift',
  setup: {
    title: 'Set up your company',
    progress: '%{done} of %{total} done',
    hasDepartments: { title: 'Add a department', hint: 'Such as Operations or Facilities' },
    hasTitles: { title: 'Add a title', hint: 'Such as Security Officer' },
    hasStaff: { title: 'Add your staff', hint: 'They sign in with their e-mail' },
    hasPoints: { title: 'Add a verification point', hint: 'Where people clock in' },
    hasShifts: { title: 'Plan the first shift', hint: 'Who works where and when' },
  },
  manage: {
    title: 'Manage',
    points: 'Verification points',
    pointsHint: 'Where and how people clock in',
    organization: 'Departments and titles',
    organizationHint: 'How your staff is organized',
    myShiftsHint: 'Your own schedule',
  },
};

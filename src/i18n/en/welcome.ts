export const welcome = {
  getStarted: 'Get started',
  employee: {
    clockIn: {
      title: 'Clock in within seconds',
      message: 'Tap Start shift, then confirm by location, QR code, NFC tag or Bluetooth.',
    },
    hours: {
      title: 'Every minute counts',
      message: "Record your breaks as you take them, and always know how long you've worked.",
    },
    offline: {
      title: 'No signal? No\u00a0problem',
      message: "Clock-ins are saved on your phone and sent once you're back online.",
    },
  },
  manager: {
    staff: {
      title: 'Bring your team in',
      message: 'Add departments, titles and people. They sign in with just their work e-mail.',
    },
    points: {
      title: 'Set up your sites',
      message: 'Choose how people clock in at each one: location, QR code, NFC tag or Bluetooth.',
    },
    attendance: {
      title: "See who's on shift",
      message: "Plan the week, then watch clock-ins arrive live and spot who isn't in yet.",
    },
  },
};

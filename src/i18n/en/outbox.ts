export const outbox = {
  title: 'Pending records',
  subtitle: 'Saved on this phone until they are sent',
  willSend: 'Will send when online',
  failedToast: '%{title} was not accepted. %{reason}',
  states: { local: 'Local', syncing: 'Syncing', synced: 'Synced', failed: 'Failed' },
  waitingBanner: {
    one: '1 record is waiting to be sent',
    other: '%{count} records are waiting to be sent',
  },
  failedBanner: { one: '1 record was not accepted', other: '%{count} records were not accepted' },
  emptyTitle: 'Everything is sent',
  emptyMessage: 'What you record without a connection waits here.',
  discardTitle: 'Discard this record?',
  discardMessage: "%{title} is only on this phone. You can't get it back.",
};

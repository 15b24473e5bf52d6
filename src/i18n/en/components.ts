export const components = {
  loading: 'Loading',
  labelWithCount: '%{label}, %{count}',
  labelWithValue: '%{label}, %{value}',
  offlineBanner: "You're offline. Showing saved data.",
  loadFailed: "This didn't load",
  offline: { title: "You're offline", message: "This will load as soon as you're connected." },
  crash: {
    title: 'Something went wrong',
    message: 'Shiftmark ran into a problem. Everything you saved is still there.',
  },
  clearField: 'Clear %{label}',
  clearSearch: 'Clear search',
  choose: 'Choose',
};

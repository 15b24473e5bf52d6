export const work = {
  title: 'Work',
  subtitle: 'Works with or without signal',
  segmentsLabel: 'Kind of work',
  segments: { tasks: 'Tasks', patrols: 'Patrols', inspections: 'Inspections' },
};

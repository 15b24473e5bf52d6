export const work = {
  title: 'Work',
  segmentsLabel: 'Kind of work',
  segments: { tasks: 'Tasks', patrols: 'Patrols', inspections: 'Inspections' },
};

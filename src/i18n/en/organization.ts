export const organization = {
  screenTitle: 'Departments and titles',
  employeeCount: { zero: 'Nobody yet', one: '1 person', other: '%{count} people' },
  deleteTitle: 'Delete %{name}?',
  deleteMessage: "You won't be able to choose it any more. Past records keep its name.",
  department: {
    plural: 'Departments',
    name: 'Department name',
    placeholder: 'For example, Operations',
    add: 'Add department',
    addFirst: 'Add your first department',
    new: 'New department',
    edit: 'Edit department',
    delete: 'Delete department',
    saved: 'Department saved',
    deleted: 'Department deleted',
    emptyTitle: 'No departments yet',
    emptyMessage: 'Departments group your staff, like Operations or Facilities.',
  },
  title: {
    plural: 'Titles',
    name: 'Title name',
    placeholder: 'For example, Security Officer',
    add: 'Add title',
    addFirst: 'Add your first title',
    new: 'New title',
    edit: 'Edit title',
    delete: 'Delete title',
    saved: 'Title saved',
    deleted: 'Title deleted',
    emptyTitle: 'No titles yet',
    emptyMessage: 'Titles say what people do, like Security Officer or Team Lead.',
  },
};

export const organizationErrors = {
  duplicate_department: 'There is already a department with this name.',
  duplicate_title: 'There is already a title with this name.',
  used_by_staff: {
    one: '%{name} is in use by 1 person. Move them first.',
    other: '%{name} is in use by %{count} people. Move them first.',
  },
  used_by_request: {
    one: '%{name} is an approval step of 1 pending request. Decide or cancel it first.',
    other: '%{name} is an approval step of %{count} pending requests. Decide or cancel them first.',
  },
  used_by_transfer: {
    one: '1 planned transfer goes to %{name}. Cancel it first.',
    other: '%{count} planned transfers go to %{name}. Cancel them first.',
  },
  used_by_workflow: {
    one: '%{name} is a step in 1 approval workflow. Change it first.',
    other: '%{name} is a step in %{count} approval workflows. Change them first.',
  },
};

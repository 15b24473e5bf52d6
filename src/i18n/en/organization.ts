export const organization = {};

export const organizationErrors = {
  duplicate_department: 'There is already a department with this name.',
  duplicate_title: 'There is already a title with this name.',
  used_by_staff: {
    one: '%{name} is in use by 1 person. Move them first.',
    other: '%{name} is in use by %{count} people. Move them first.',
  },
};

export const points = {};

export const pointErrors = {
  method_incomplete: 'Fill this in, or turn its method off.',
  point_in_use: {
    one: '%{name} has 1 current or upcoming shift. Move or delete it first.',
    other: '%{name} has %{count} current or upcoming shifts. Move or delete them first.',
  },
};

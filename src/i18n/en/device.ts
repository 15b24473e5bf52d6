export const device = {
  holdNearTag: 'Hold the top of your iPhone near the tag.',
  mapUnavailable: 'The map isn’t available on this phone',
  noPosition: 'No position chosen yet.',
  radius: 'Within %{radiusM} m',
};

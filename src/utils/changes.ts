/** The entries of `edited` that differ from `original`. An undefined value counts as unchanged. */
export function pickChanges<Fields extends object>(
  original: NoInfer<Partial<Record<keyof Fields, unknown>>>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(original[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

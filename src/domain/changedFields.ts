/** Saving only these keeps what the partner changed in other fields while a form was open. */
export function getChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

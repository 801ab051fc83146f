/** The fields that differ from the record as it was opened, so that another device's edits stand. */
export function changedValues<Values extends object>(
  values: Values,
  opened: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values) as [keyof Values, unknown][];
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== opened[name]),
  ) as Partial<Values>;
}

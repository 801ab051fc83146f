import isEqual from 'fast-deep-equal';

/** Two devices that edit different fields both win only if each sends what it changed. */
export function changedFields<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([name, value]) => !isEqual(value, before?.[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

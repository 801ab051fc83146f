/** Nested recipes share ingredients, so walking them without this takes exponential time. */
export function memoizeById<T>(compute: (id: string) => T): (id: string) => T {
  const known = new Map<string, T>();
  return (id) => {
    if (!known.has(id)) known.set(id, compute(id));
    return known.get(id) as T;
  };
}

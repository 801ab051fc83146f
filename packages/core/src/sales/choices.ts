import type { Shelf, ShelfItem } from './shelf';

/** A product's choice, with the options that can be had today. */
export interface OpenChoice {
  name: string;
  min: number;
  max: number;
  options: ShelfItem[];
}

export function choicesOf({ choices }: ShelfItem, items: Shelf['byId']): OpenChoice[] {
  return choices.flatMap(({ name, min, max, productIds }) => {
    const options = productIds
      .flatMap((id) => items.get(id) ?? [])
      .filter((item) => !item.archived);
    return options.length > 0 ? [{ name, min: Math.min(min, options.length), max, options }] : [];
  });
}

/** The ids chosen under each choice, since one product can be an option of two. */
export type Picks = string[][];

/** A required choice starts on its first options, so that the usual order needs no tap. */
export function usualPicks(choices: readonly OpenChoice[]): Picks {
  return choices.map(({ min, options }) => options.slice(0, min).map(({ id }) => id));
}

/** Sorts a line's add-ons back under their choices. */
export function picksOf(choices: readonly OpenChoice[], addOnIds: readonly string[]): Picks {
  const left = [...addOnIds];
  return choices.map(({ max, options }) => {
    const picked = options.filter(({ id }) => left.includes(id)).slice(0, max);
    for (const { id } of picked) left.splice(left.indexOf(id), 1);
    return picked.map(({ id }) => id);
  });
}

/** A tap on an option. One too many takes the place of the earliest, as a radio button does. */
export function withToggled(
  { min, max }: OpenChoice,
  picked: readonly string[],
  id: string,
): string[] {
  if (!picked.includes(id)) return [...picked, id].slice(-max);
  return picked.filter((other) => other !== id || (min === 1 && max === 1));
}

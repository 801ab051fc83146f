import { earlierItemKey, type KindRules } from '../changes/kind';

/** The key under which later items find this one. */
export function keyOfItem<Payload>(
  rules: KindRules<Payload>,
  { kind, payload, memberId }: { kind: string; payload: Payload; memberId: string },
): string {
  return rules.changes(payload) ?? earlierItemKey(kind, memberId);
}

/** The keys of all that an item may have to wait for. */
export function keysNeededBy<Payload>(
  rules: KindRules<Payload>,
  { payload, memberId }: { payload: Payload; memberId: string },
): string[] {
  const keys = [
    rules.changes(payload),
    rules.undoes(payload),
    ...rules.refersTo(payload, memberId),
  ];
  return keys.flatMap((key) => key ?? []);
}

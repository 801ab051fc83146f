import type { Api } from '../api/api';
import { inBatches } from './batches';
import type { Copies } from './copies';

const ASKED_AT_ONCE = 2000;

/** Hands a restored server the sealed copies of what it has lost. True if any came back. */
export async function returnCopies(api: Api, copies: Copies, businessId: string): Promise<boolean> {
  const held = await copies.of(businessId);
  let broughtBack = 0;
  while (held.length > 0) {
    const asked = held.splice(0, ASKED_AT_ONCE);
    const lost = new Set(await api.lostItems(asked.map(({ id }) => id)));
    const seals = asked.filter(({ id }) => lost.has(id)).map(({ seal }) => seal);
    for (const batch of inBatches(seals)) broughtBack += await api.returnCopies(batch);
  }
  return broughtBack > 0;
}

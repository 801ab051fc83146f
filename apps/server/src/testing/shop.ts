import { randomUUID } from 'node:crypto';
import { bodyOf, Client, type Target } from './client';

export const PASSWORD = 'kopi-susu-gula-aren';

export function newIdentity(): string {
  return `${randomUUID()}@example.com`;
}

/** A user who has no business yet. */
export async function signUp(
  server: Target,
  identity = newIdentity(),
  displayName = 'Pemilik',
): Promise<Client> {
  const body = { identity, displayName, password: PASSWORD };
  const session = bodyOf(await server.send({ method: 'POST', url: '/auth/sign-up', body }));
  return new Client(server, session, PASSWORD);
}

/** The owner of a new, empty business. */
export async function openShop(server: Target, profile: object = {}): Promise<Client> {
  const owner = await signUp(server);
  const defaults = {
    name: 'Warung Kopi',
    type: 'restaurant',
    taxRatePct: 0,
    timeZone: 'Asia/Jakarta',
  };
  return Object.assign(owner, await owner.post('/business', { ...defaults, ...profile }));
}

export async function addStaff(
  owner: Client,
  role: 'manager' | 'cashier',
  invitation: object = {},
): Promise<Client> {
  const body = {
    identity: newIdentity(),
    displayName: role === 'manager' ? 'Manajer' : 'Kasir',
    role,
    ...invitation,
  };
  const { code } = await owner.post('/business/invitations', body);
  const staff = await signUp(owner.server, body.identity, body.displayName);
  return Object.assign(staff, await staff.post('/business/join', { code }));
}

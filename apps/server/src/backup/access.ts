import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

/** Who may sign in, as what, and what has been deleted: all that a restore must not turn back. */
const ACCESS_TABLES = [
  'settings',
  'users',
  'sessions',
  'businesses',
  'members',
  'memberTerms',
  'invitations',
  'enrolments',
  'purgedBusinesses',
  'removedUsers',
  'restores',
] as const;

export type Access = { [Table in (typeof ACCESS_TABLES)[number]]: Tables[Table][] };

export const NO_ACCESS = Object.fromEntries(
  ACCESS_TABLES.map((table) => [table, [] as unknown]),
) as Access;

export async function readAccess(db: Db): Promise<Access> {
  const access: Record<string, unknown> = {};
  for (const table of ACCESS_TABLES) {
    access[table] = await db.selectFrom(table).selectAll().execute();
  }
  // A stand-in must not replace the real member. It is made again by the sales that need it.
  const standIns = new Set(
    (await db.selectFrom('standIns').select('id').execute()).map(({ id }) => id),
  );
  const { members, memberTerms } = access as Access;
  return {
    ...(access as Access),
    members: members.filter(({ id }) => !standIns.has(id)),
    memberTerms: memberTerms.filter(({ memberId }) => !standIns.has(memberId)),
  };
}

/** False for a database that was started afresh, or another server's. */
export function isSameServer(one: Access, other: Access): boolean {
  const secretOf = ({ settings }: Access): string | undefined =>
    settings.find(({ name }) => name === 'signingSecret')?.value;
  return secretOf(one) !== undefined && secretOf(one) === secretOf(other);
}

import type { z } from 'zod';
import { can, ROLES, type Permission, type Role } from '../business/roles';
import type { LocalDate } from '../time/periods';
import type { UtcOffsetMinutes } from '../time/utc-offset';

export interface Viewer {
  id: string;
  role: Role;
}

/** Who sees each field. A list of records has the same again, for the fields of its entries. */
type FieldAccess<Row> = {
  [Field in keyof Row]-?: NonNullable<Row[Field]> extends readonly (infer Entry extends object)[]
    ? FieldAccess<Entry>
    : Permission;
};

interface AnyFieldAccess {
  [field: string]: Permission | AnyFieldAccess;
}

/** All that core must be told of a table that devices pull. Nothing here has a default. */
interface TableRules<Row> {
  seenBy: Permission;
  seesRow(row: Row, viewer: Viewer): boolean;
  /** A device drops a row a week after this day. Null for a table that the till needs whole. */
  dayOf: ((row: Row, utcOffsetMinutes: UtcOffsetMinutes) => LocalDate) | null;
  fields: FieldAccess<Row>;
}

export interface SyncedTable<Row> extends Omit<TableRules<Row>, 'fields'> {
  schema: z.ZodType<Row>;
  /** The row with only the fields that the role may see. */
  fieldsFor(role: Role, row: Row): Row;
}

type Fields = Record<string, unknown>;
type Cut = (row: Fields) => Fields;

export const everyRow = (): boolean => true;

function seesAll(role: Role, access: AnyFieldAccess): boolean {
  return Object.values(access).every((needs) =>
    typeof needs === 'string' ? can(role, needs) : seesAll(role, needs),
  );
}

/** Copies what is allowed, so that a field which nobody declared stays behind. */
function cutFor(role: Role, access: AnyFieldAccess): Cut {
  const allowed = Object.entries(access).flatMap(([field, needs]): [string, Cut | null][] => {
    if (typeof needs !== 'string') return [[field, cutFor(role, needs)]];
    return can(role, needs) ? [[field, null]] : [];
  });
  return (row) => {
    const seen: Fields = {};
    for (const [field, cutEntry] of allowed) {
      const value = row[field];
      if (value !== undefined) seen[field] = cutEntry ? (value as Fields[]).map(cutEntry) : value;
    }
    return seen;
  };
}

export function syncedTable<Row>(
  schema: z.ZodType<Row>,
  { fields, ...rules }: TableRules<NoInfer<Row>>,
): SyncedTable<Row> {
  const access = fields as AnyFieldAccess;
  const cuts = new Map(
    ROLES.filter((role) => !seesAll(role, access)).map((role) => [role, cutFor(role, access)]),
  );
  return {
    schema,
    ...rules,
    fieldsFor: (role, row) => (cuts.get(role)?.(row as Fields) as Row | undefined) ?? row,
  };
}

import { can, type Attendance, type Expense, type Member, type Product } from '@cashier/core';
import { productWithoutCosts, type Row, type TableName } from './tables';

/**
 * A row as this member may see it. The server filters its own records, but the owner's unsent
 * changes may lie on a device that a cashier is using.
 */
export function visibleRow(
  table: TableName,
  row: Row,
  viewer: Pick<Member, 'id' | 'role'>,
): Row | undefined {
  const { id, role } = viewer;
  switch (table) {
    case 'products':
      return can(role, 'seeBooks') ? row : productWithoutCosts(row as Product);
    case 'expenses':
      return can(role, 'seeBooks') && !(row as Expense).deleted ? row : undefined;
    case 'attendance':
      return can(role, 'seeAllAttendance') || (row as Attendance).memberId === id ? row : undefined;
    case 'members': {
      const { payNote, ...member } = row as Member;
      return can(role, 'manageBusiness') ? row : member;
    }
    default:
      return row;
  }
}

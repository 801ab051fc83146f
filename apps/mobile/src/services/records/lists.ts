import { checkMarkList } from '../checks/marks';
import { stockMoveList } from '../stock/history';

interface ServerList<Row> {
  /** The record that a row belongs to: what its kind of item `changes`. */
  recordOf(row: Row): string;
  /** A row of the server's, as it shows once an unsent item undoes its record. */
  undone(row: Row): Row;
}

const LISTS = { checkMarks: checkMarkList, stockMoves: stockMoveList };

export type ListName = keyof typeof LISTS;
export type ListedRow<Name extends ListName> = ReturnType<(typeof LISTS)[Name]['undone']>;

/** The lists that no device pulls. An effect adds an unsent item's rows to them. */
export const SERVER_LISTS: { [Name in ListName]: ServerList<ListedRow<Name>> } = LISTS;

// SQLite's disk and lock errors; PostgreSQL's classes for connections, resources, shutdown and I/O.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|08|53|55000|57P|58|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH))/;
// The pg driver gives its own errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** Whether the storage failed, rather than our code: the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? OUTAGE_CODE.test(String(error.code))
    : OUTAGE_MESSAGE.test(error.message);
}

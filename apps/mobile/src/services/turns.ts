type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order given. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` runs share the one run that follows it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = takeTurns();
  let queued: Promise<void> | undefined;
  return () =>
    (queued ??= inTurn(() => {
      queued = undefined;
      return task();
    }));
}

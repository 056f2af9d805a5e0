/** Makes a queue that runs each piece of work after the one before it has ended, also if that one failed. */
export function createQueue(): (work: () => Promise<unknown>) => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  return async (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    await turn;
  };
}

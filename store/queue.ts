/** Runs a task once all those handed in before it have ended. */
export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
  let lastEnded: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastEnded.then(task);
    lastEnded = Promise.allSettled([result]);
    return result;
  };
}

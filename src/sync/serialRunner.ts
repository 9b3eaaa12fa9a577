/**
 * Returns a function that runs `run` one call at a time. Calls made during a run are merged into one
 * follow-up run, and each call's promise settles with the run that served it.
 */
export function createSerialRunner<Request>(
  run: (request: Request) => Promise<void>,
  mergeRequests: (first: Request, second: Request) => Request,
): (request: Request) => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let waiting: { request: Request } | null = null;

  return (request) => {
    if (waiting) {
      waiting.request = mergeRequests(waiting.request, request);
      return lastRun;
    }
    const next = { request };
    const startRun = (): Promise<void> => {
      waiting = null;
      return run(next.request);
    };
    waiting = next;
    lastRun = lastRun.then(startRun, startRun);
    return lastRun;
  };
}

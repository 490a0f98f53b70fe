/**
 * Runs a task one at a time. Calls made during a run share the next one, so
 * each caller waits for a run that began after it asked.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;

  function start(): Promise<void> {
    next = undefined;
    running = task().finally(() => (running = undefined));
    return running;
  }

  return () =>
    next ?? (running ? (next = running.then(start, start)) : start());
}

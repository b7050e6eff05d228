/** Stops cleanly at the first SIGINT or SIGTERM. A second one ends the process at once. */
export function runUntilStopped(stop: () => Promise<unknown>): void {
  let stopping: Promise<unknown> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => (stopping ??= stop().then(() => process.exit(0))))
  }
}

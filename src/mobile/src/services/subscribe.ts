/** Adds a listener, and gives the function that removes it. */
export type Subscribe<Event> = (listener: (event: Event) => void) => () => void

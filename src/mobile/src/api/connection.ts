import { createStore } from 'zustand/vanilla'

/** Whether the last attempt to reach the server got through. */
export class Connection {
  readonly store = createStore(() => ({ online: true }))

  report(online: boolean): void {
    if (online !== this.store.getState().online) this.store.setState({ online })
  }
}

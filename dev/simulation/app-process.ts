import type { Subscribe } from '@/services/subscribe'

/** One life of the app. After its death, nothing that it asks of the device happens or returns. */
export class AppProcess {
  isAlive = true
  /** How many more calls to the device it lives to make. */
  callsLeft = Infinity

  constructor(private readonly onDeath: () => void) {}

  die(): void {
    if (!this.isAlive) return
    this.isAlive = false
    this.onDeath()
  }

  confine<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (_, name) => {
        const member: unknown = Reflect.get(service, name)
        if (typeof member !== 'function') return member
        return (...args: unknown[]) => {
          if (this.callsLeft-- <= 0) this.die()
          return this.isAlive ? member.apply(service, args) : new Promise(() => {})
        }
      },
    })
  }
}

export type Signal<Event> = { subscribe: Subscribe<Event>; emit(event: Event): void }

export function createSignal<Event>(): Signal<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  }
}

import { type ReactNode, useSyncExternalStore } from 'react'
import { JoinPage } from '@/features/join/JoinPage'
import { SessionPage } from '@/features/session/SessionPage'

function subscribeToFragment(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange)
  return () => window.removeEventListener('hashchange', onChange)
}

/** A link that was pasted from a message can end in that sentence's punctuation. */
const readToken = (): string => location.hash.replace(/\W/g, '').slice(0, 200)

export function App(): ReactNode {
  const token = useSyncExternalStore(subscribeToFragment, readToken)
  return token ? <SessionPage key={token} token={token} /> : <JoinPage />
}

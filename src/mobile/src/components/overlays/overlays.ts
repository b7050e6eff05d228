import { createContext, type ReactNode, use } from 'react'
import { Keyboard, Platform } from 'react-native'
import { createStore } from 'zustand/vanilla'

type Question = { id: number; content: ReactNode; cancel(): void }

export type Layer = { id: string; title: string; content: ReactNode; onClose(): void }

type State = {
  /** The open sheets and dialogs, lowest first. */
  layers: Layer[]
  /** Questions that wait for their answer, each as the sheet or dialog that asks it. */
  questions: Question[]
  modal: 'hidden' | 'shown' | 'leaving'
  toast: string | null
}

const readingTimeMs = (message: string): number => 3000 + 50 * message.length

/**
 * All sheets and dialogs share one native modal. iOS silently drops a modal, a share sheet or a
 * file picker that is presented while another modal is still leaving.
 */
export class Overlays {
  readonly store = createStore<State>(() => ({
    layers: [],
    questions: [],
    modal: 'hidden',
    toast: null,
  }))
  private questionCount = 0
  private toastTimer?: ReturnType<typeof setTimeout>

  toast(message: string): void {
    if (this.toastTimer) clearTimeout(this.toastTimer)
    this.store.setState({ toast: message })
    this.toastTimer = setTimeout(() => this.store.setState({ toast: null }), readingTimeMs(message))
  }

  /** Adds a layer on top, or redraws the one with its id. */
  put(layer: Layer): void {
    const { layers } = this.store.getState()
    if (layers.some(({ id }) => id === layer.id)) {
      this.store.setState({ layers: layers.map((old) => (old.id === layer.id ? layer : old)) })
    } else {
      Keyboard.dismiss()
      this.store.setState({ layers: [...layers, layer] })
    }
  }

  remove(id: string): void {
    const { layers, modal } = this.store.getState()
    const rest = layers.filter((layer) => layer.id !== id)
    const closesModal = rest.length === 0 && modal === 'shown'
    // Only iOS reports that a modal has left.
    const closed = Platform.OS === 'ios' ? 'leaving' : 'hidden'
    this.store.setState({ layers: rest, modal: closesModal ? closed : modal })
  }

  /** Shows a question, and resolves with its answer once the screen is free for what follows. */
  async ask<Answer>(
    cancelled: Answer,
    draw: (answer: (value: Answer) => void) => ReactNode
  ): Promise<Answer> {
    const id = this.questionCount++
    const answer = await new Promise<Answer>((resolve) => {
      const question = { id, content: draw(resolve), cancel: () => resolve(cancelled) }
      this.store.setState(({ questions }) => ({ questions: [...questions, question] }))
    })
    const top = this.store.getState().layers.at(-1)
    const gone = this.until(
      ({ layers, modal }) => modal !== 'leaving' && layers.every((layer) => layer.id !== top?.id)
    )
    this.store.setState(({ questions }) => ({
      questions: questions.filter((question) => question.id !== id),
    }))
    await gone
    return answer
  }

  cancelQuestions(): void {
    for (const question of this.store.getState().questions) question.cancel()
  }

  private until(holds: (state: State) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe((state) => {
        if (!holds(state)) return
        unsubscribe()
        resolve()
      })
    })
  }
}

export const OverlaysContext = createContext<Overlays | null>(null)

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext)
  if (!overlays) throw new Error('useOverlays is used outside App')
  return overlays
}

import { countSchema, draftSchema } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import * as z from 'zod'
import { Bus, type Topic } from '@/realtime/bus'

/** What is left of a NOTIFY payload beside its address. */
const MAX_SIGNAL_BYTES = 7900

const signalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('changed') }),
  z.object({ kind: z.literal('heard') }),
  z.object({ kind: z.literal('draft'), revision: countSchema, draft: draftSchema }),
])
export type NoteSignal = z.infer<typeof signalSchema>

const NOTE: Topic<NoteSignal> = { name: 'note', payload: signalSchema }

/** Tells every server what happens to a note. */
@Injectable()
export class NoteSignals {
  constructor(private readonly bus: Bus) {}

  /** A draft that is too long to travel is dropped: its final text follows anyway. */
  async publish(noteId: string, signal: NoteSignal): Promise<void> {
    if (Buffer.byteLength(JSON.stringify(signal)) > MAX_SIGNAL_BYTES) return
    await this.bus.publish(NOTE, noteId, signal)
  }

  subscribe(noteId: string, onEvent: (signal: NoteSignal) => unknown): () => void {
    return this.bus.subscribe(NOTE, noteId, {
      onEvent,
      onMissed: () => onEvent({ kind: 'changed' }),
    })
  }

  /** Wakes a running job whenever its note gains audio, changes or is deleted. */
  onWork(noteId: string, wake: () => void): () => void {
    return this.subscribe(noteId, ({ kind }) => kind !== 'draft' && wake())
  }
}

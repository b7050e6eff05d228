import { encodeLiveFrame, SAMPLE_RATE } from '@hearleaf/contracts'
import { concatBytes } from '@noble/hashes/utils.js'
import type { Account } from '@/features/account/account'
import type { Piece } from './tape'

/** More than a chunk, so that live audio can join on wherever the uploaded chunks end. */
const KEPT_SAMPLES = 40 * SAMPLE_RATE
/** A frame must get through a slow link before the socket takes it for dead. */
const FRAME_BYTES = 64 * 1024

/**
 * Gets the newest audio to the server ahead of its chunk. One frame is under way at a time, and
 * each answer says where the server's audio ends, so a slow link never builds up a queue.
 */
export class LiveAudio {
  readonly close: () => void
  private pieces: Piece[] = []
  private serverPosition = 0
  private isAwaitingAnswer = false

  constructor(
    private readonly account: Account,
    private readonly noteId: string
  ) {
    this.close = account.socket.listen({
      onClose: () => (this.isAwaitingAnswer = false),
      onEvent: (event) => {
        if (event.kind === 'heard' && event.noteId === noteId) this.onHeard(event.position)
        if (event.kind === 'refused' && event.request === 'audio') this.isAwaitingAnswer = false
      },
    })
  }

  add(piece: Piece): void {
    this.pieces = [...this.pieces.filter(({ end }) => piece.end - end < KEPT_SAMPLES), piece]
    this.send()
  }

  private onHeard(position: number): void {
    const hasMoved = position > this.serverPosition
    this.isAwaitingAnswer = false
    this.serverPosition = position
    this.pieces = this.pieces.filter(({ end }) => end > position)
    if (hasMoved) this.send()
  }

  private send(): void {
    const { socket, outbox } = this.account
    const [first] = this.pieces
    // The note itself, a new language or a Clear must arrive before the audio that it concerns.
    if (!first || this.isAwaitingAnswer || !socket.isOpen || outbox.hasRequests(this.noteId)) return
    // Where the server is further behind, an empty frame asks how far the chunks have got it.
    const audio = first.position <= this.serverPosition ? this.nextAudio() : new Uint8Array()
    this.isAwaitingAnswer = true
    socket.send(encodeLiveFrame({ ...first, audio }))
  }

  private nextAudio(): Uint8Array {
    const joined: Uint8Array[] = []
    let bytes = 0
    for (const { audio, gap } of this.pieces) {
      bytes += audio.length
      if (joined.length > 0 && (gap || bytes > FRAME_BYTES)) break
      joined.push(audio)
    }
    return concatBytes(...joined)
  }
}

import type { ServerVoice, SpeakRequest } from '@hearleaf/contracts'
import { newScratchPath } from '@/services/scratch-files'
import type { Services } from '@/services/types'
import { splitSpeech } from '../utils/split-speech'
import type { Speech } from './speaker'

/** A short first piece starts soon, and each later one is made while the one before it plays. */
const FIRST_PIECE = 100
const LATER_PIECES = 300

type Surroundings = {
  services: Pick<Services, 'files' | 'player' | 'system'>
  choose(speech: Speech): ServerVoice | null
  fetchWav(request: SpeakRequest, signal: AbortSignal): Promise<Uint8Array>
}

function piecesOf(text: string): string[] {
  const [first = ''] = splitSpeech(text, FIRST_PIECE)
  const pieces = [first, ...splitSpeech(text.slice(first.length), LATER_PIECES)]
  return pieces.filter((piece) => piece.trim())
}

/** Premium and My Voice. */
export class ServerVoices {
  constructor(private readonly surroundings: Surroundings) {}

  voiceFor(speech: Speech): ServerVoice | null {
    return this.surroundings.choose(speech)
  }

  /** Gives the part of the text that it could not speak, for whatever reason. */
  async speak(speech: Speech, stopped: AbortSignal): Promise<string> {
    const voice = this.voiceFor(speech)
    if (!voice) return speech.text
    const pieces = piecesOf(speech.text)
    const fetchPiece = (text?: string): Promise<Uint8Array | null> | null =>
      text
        ? this.surroundings.fetchWav({ voice, lang: speech.lang, text }, stopped).catch(() => null)
        : null

    let next = fetchPiece(pieces[0])
    while (next) {
      const wav = await next
      if (!wav || stopped.aborted) break
      next = fetchPiece(pieces[1])
      if (!(await this.play(wav, stopped).catch(() => false))) break
      pieces.shift()
    }
    return pieces.join('')
  }

  silence(): Promise<void> {
    return this.surroundings.services.player.stop()
  }

  /** Gives whether it played to the end. */
  private async play(wav: Uint8Array, stopped: AbortSignal): Promise<boolean> {
    const { services } = this.surroundings
    const path = await newScratchPath(services, 'wav')
    try {
      await services.files.write(path, wav)
      if (stopped.aborted) return false
      return await new Promise<boolean>((resolve, reject) => {
        stopped.addEventListener('abort', () => resolve(false))
        const playback = { startMs: 0, speed: 1, onProgress: () => {}, onEnd: () => resolve(true) }
        services.player.play(path, playback).catch(reject)
      })
    } finally {
      await services.files.remove(path)
    }
  }
}

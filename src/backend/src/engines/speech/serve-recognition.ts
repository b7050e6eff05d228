import type { Lang } from '@hearleaf/contracts'
import { serve } from '../pool/serve'
import type { Attempt } from './attempt'
import { Scripts } from './languages'
import { type Effort, Recognition } from './recognize'
import type { Heard, SpeechRequest } from './speech-engine'

export type RecognitionCall = SpeechRequest & { pass: 'exact' | 'quick' }

export type Recognizer = {
  listen(samples: Float32Array, lang: Lang, effort: Effort, signal: AbortSignal): Promise<Attempt>
}

/** Makes a worker of a model. */
export function serveRecognition<Setup>(open: (setup: Setup) => Promise<Recognizer>): void {
  serve<Setup, RecognitionCall, Heard[]>(async (setup) => {
    const recognizer = await open(setup)
    const scripts = new Scripts()
    return async (call, { signal }) => {
      const recognition = new Recognition(call, (samples, effort) =>
        recognizer.listen(samples, call.lang, effort, signal)
      )
      return scripts.settle(await recognition[call.pass](), call.lang)
    }
  })
}

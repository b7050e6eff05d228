import type { Lang } from '@hearleaf/contracts'
import { serve, type WorkerCall } from '../pool/serve'
import type { Attempt } from './attempt'
import { Scripts } from './languages'
import { type Effort, Recognition } from './recognize'
import type { Heard, SpeechRequest } from './speech-engine'

export type RecognitionCall = SpeechRequest & { pass: 'exact' | 'quick' }

export type Recognizer = {
  listen(samples: Float32Array, lang: Lang, effort: Effort, call: WorkerCall): Promise<Attempt>
}

/** Makes a worker of a model. */
export function serveRecognition<Setup>(open: (setup: Setup) => Promise<Recognizer>): void {
  serve<Setup, RecognitionCall, Heard[]>(async (setup) => {
    const recognizer = await open(setup)
    const scripts = new Scripts()
    return async (request, call) => {
      const recognition = new Recognition(request, (samples, effort) =>
        recognizer.listen(samples, request.lang, effort, call)
      )
      return scripts.settle(await recognition[request.pass](), request.lang)
    }
  })
}

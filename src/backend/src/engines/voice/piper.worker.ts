import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { LRUCache } from 'lru-cache'
import { type InferenceSession, Tensor } from 'onnxruntime-node'
import * as z from 'zod'
import { openSession } from '../onnx/session'
import { serve } from '../pool/serve'
import type { Sound } from './voice-engine'

export type PiperCall = { voiceFile: string; text: string }

/** The package has no types. It gives the code points of each sentence's phonemes. */
type Phonemizer = { phonemize(text: string, voice: string): number[][] | null }

const OPEN_VOICES = 3
const PAUSE_SECONDS = 0.2

const settingsSchema = z.object({
  audio: z.object({ sample_rate: z.int() }),
  espeak: z.object({ voice: z.string() }),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
})

type Voice = z.infer<typeof settingsSchema> & { session: InferenceSession }

async function openVoice(file: string): Promise<Voice> {
  const settings = settingsSchema.parse(JSON.parse(await readFile(`${file}.json`, 'utf8')))
  // An arena would keep the memory of the longest sentence for as long as the process lives.
  return { ...settings, session: await openSession(file, { enableCpuMemArena: false }) }
}

async function say(voice: Voice, phonemes: number[]): Promise<Float32Array> {
  const { phoneme_id_map: idsOf, inference } = voice
  const known = [...String.fromCodePoint(...phonemes)].filter((phoneme) => phoneme in idsOf)
  const padded = ['^', ...known].flatMap((phoneme) => [phoneme, '_'])
  const ids = [...padded, '$'].flatMap((symbol) => idsOf[symbol] ?? [])
  const { output } = await voice.session.run({
    input: new Tensor('int64', ids, [1, ids.length]),
    input_lengths: new Tensor('int64', [ids.length]),
    scales: new Tensor('float32', [
      inference.noise_scale,
      inference.length_scale,
      inference.noise_w,
    ]),
  })
  return output!.data as Float32Array
}

function withPauses(sentences: Float32Array[], sampleRate: number): Sound {
  const pause = Math.round(PAUSE_SECONDS * sampleRate)
  const samples = new Float32Array(sentences.reduce((sum, { length }) => sum + length + pause, 0))
  let position = 0
  for (const sentence of sentences) {
    samples.set(sentence, position)
    position += sentence.length + pause
  }
  return { samples, sampleRate }
}

serve<null, PiperCall, Sound>(async () => {
  const { phonemize }: Phonemizer = createRequire(import.meta.url)('piper-phonemize-node')
  const voices = new LRUCache<string, Voice>({
    max: OPEN_VOICES,
    fetchMethod: openVoice,
    dispose: ({ session }) => void session.release(),
  })

  return async ({ voiceFile, text }) => {
    const voice = await voices.forceFetch(voiceFile)
    const sentences: Float32Array[] = []
    for (const phonemes of phonemize(text, voice.espeak.voice) ?? []) {
      if (phonemes.length > 0) sentences.push(await say(voice, phonemes))
    }
    return withPauses(sentences, voice.audio.sample_rate)
  }
})

import { joinSentences, type Lang, SAMPLE_RATE, writeWav } from '@hearleaf/contracts'
import * as z from 'zod'
import { Failure } from '@/config/failure'
import type { Attempt } from './attempt'
import { stylePromptOf, whisperCodeOf } from './languages'
import type { Word } from './sentences'

export type SpeechServer = { url: string; model: string; apiKey?: string }

const TIMEOUT_MS = 2 * 60_000

const segmentSchema = z.object({
  start: z.number(),
  end: z.number(),
  text: z.string(),
  avg_logprob: z.number().nullish(),
  no_speech_prob: z.number().nullish(),
})
type Segment = z.infer<typeof segmentSchema>

const replySchema = z.object({ text: z.string(), segments: z.array(segmentSchema).nullish() })

function toWav(samples: Float32Array): Blob {
  const pcm = new Int16Array(samples.map((sample) => 32_767 * Math.max(-1, Math.min(1, sample))))
  return new Blob([writeWav(new Uint8Array(pcm.buffer))], { type: 'audio/wav' })
}

/** Not every server times words, so they share their segment's time out by their lengths. */
function spreadWords({ start, end, text }: Segment, lang: Lang): Word[] {
  const spaced = joinSentences(['', text.trim()], lang)
  const timeOf = (index: number): number => 1000 * (start + ((end - start) * index) / spaced.length)
  return [...spaced.matchAll(/\s*[^\s。，、！？]+[。，、！？]*/g)].map(({ 0: word, index }) => ({
    text: word,
    startMs: timeOf(index + 0.25 * word.length),
    endMs: timeOf(index + 0.75 * word.length),
  }))
}

const meanOf = (values: (number | null | undefined)[]): number =>
  values.reduce<number>((sum, value) => sum + (value ?? 0), 0) / values.length

/** Asks the operator's own OpenAI-compatible server. */
export async function listenOn(
  { url, model, apiKey }: SpeechServer,
  samples: Float32Array,
  lang: Lang,
  signal: AbortSignal
): Promise<Attempt> {
  const form = new FormData()
  form.set('file', toWav(samples), 'speech.wav')
  form.set('model', model)
  form.set('language', whisperCodeOf(lang))
  form.set('response_format', 'verbose_json')
  form.set('temperature', '0')
  const style = stylePromptOf(lang)
  if (style) form.set('prompt', style)

  const response = await fetch(`${url.replace(/\/+$/, '')}/audio/transcriptions`, {
    method: 'POST',
    body: form,
    headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
    signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
  })
  if (!response.ok) throw new Failure(`The speech server answered ${response.status}`)
  const reply = replySchema.parse(await response.json())
  const untimed = { start: 0, end: samples.length / SAMPLE_RATE, text: reply.text }
  const segments: Segment[] = reply.segments?.length ? reply.segments : [untimed]
  return {
    words: segments.flatMap((segment) => spreadWords(segment, lang)),
    finished: true,
    meanLogProb: meanOf(segments.map((segment) => segment.avg_logprob)),
    noSpeechOdds: meanOf(segments.map((segment) => segment.no_speech_prob)),
  }
}

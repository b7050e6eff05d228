import {
  FRAME_MS,
  type Heard,
  type SpeechEngine,
  type SpeechRequest,
} from '@hearleaf/backend/src/engines/speech/speech-engine'
import { LANGUAGES, SAMPLE_RATE, SAMPLES_PER_MS } from '@hearleaf/contracts'
import { joinPcm, silence } from '../pcm'
import { alwaysReady } from './ready'

const SENTENCES = [
  'Plants turn sunlight, water and carbon dioxide into sugar.',
  'The light reactions take place in the thylakoid membrane.',
  'Chlorophyll absorbs red and blue light, and reflects green.',
  'Splitting water releases the oxygen that we breathe.',
  'The Calvin cycle fixes carbon without needing light.',
  'Rubisco is the most common protein on Earth.',
  'Stomata close on hot days to save water.',
  'Please read chapter eight before the next lecture.',
]

export const CANNED_SENTENCE_COUNT = 300
const LOWEST_HZ = 300
const STEP_HZ = 10
const AUDIBLE = 500
const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS

/** What the canned engine hears in `cannedTone(n)`. */
export function cannedSentence(n: number): string {
  const number = n % CANNED_SENTENCE_COUNT
  return `Point ${number}: ${SENTENCES[number % SENTENCES.length]}`
}

export const cannedPitch = (n: number): number => LOWEST_HZ + STEP_HZ * (n % CANNED_SENTENCE_COUNT)

/** 16-bit samples of a tone whose pitch names a sentence. It survives AAC and resampling. */
export function cannedTone(n: number, lengthMs: number): Int16Array {
  const step = (2 * Math.PI * cannedPitch(n)) / SAMPLE_RATE
  return new Int16Array(lengthMs * SAMPLES_PER_MS).map((_, i) => 8000 * Math.sin(step * i))
}

export const SENTENCE_MS = 3000

/** Each numbered sentence is its tone, between half seconds of silence. */
export const saying = (...numbers: number[]): Int16Array =>
  joinPcm(numbers.flatMap((n) => [silence(500), cannedTone(n, SENTENCE_MS - 1000), silence(500)]))

/** Counts waves in the middle of the sound, away from the edges that codecs smear. */
function pitchOf(sound: Int16Array): number {
  const middle = sound.subarray(sound.length / 4, (3 * sound.length) / 4)
  const rises: number[] = []
  let wasLow = false
  middle.forEach((sample, i) => {
    if (wasLow && sample > AUDIBLE) rises.push(i)
    if (Math.abs(sample) > AUDIBLE) wasLow = sample < 0
  })
  return rises.length < 2 ? 0 : ((rises.length - 1) * SAMPLE_RATE) / (rises.at(-1)! - rises[0]!)
}

function hear({ audio, speech }: SpeechRequest): Heard[] {
  return speech.map(({ startMs, endMs }) => {
    const pitch = pitchOf(audio.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS))
    const text = cannedSentence(Math.round(Math.abs(pitch - LOWEST_HZ) / STEP_HZ))
    return { kind: 'speech', startMs, endMs, text }
  })
}

function findSound(audio: Int16Array): Float32Array {
  return new Float32Array(Math.floor(audio.length / FRAME_SAMPLES)).map((_, frame) => {
    const samples = audio.subarray(frame * FRAME_SAMPLES, (frame + 1) * FRAME_SAMPLES)
    return samples.some((sample) => sample > AUDIBLE) ? 1 : 0
  })
}

/** Takes any sound for speech, and gives each stretch between silences a sentence by its pitch. */
export function createCannedSpeech(): SpeechEngine {
  return {
    ...alwaysReady,
    capacity: 4,
    languages: () => LANGUAGES.map((lang) => ({ lang, weak: false })),
    detectVoice: async (audio) => ({ odds: findSound(audio) }),
    transcribe: async (request) => hear(request),
    draft: async (request) =>
      hear(request)
        .map(({ text }) => text)
        .join(' '),
  }
}

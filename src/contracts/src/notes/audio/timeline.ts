/** A note's audio is one timeline of mono samples at this rate. A position counts those samples. */
export const SAMPLE_RATE = 16_000

export const SAMPLES_PER_MS = SAMPLE_RATE / 1000

export const samplesToMs = (samples: number): number => Math.floor(samples / SAMPLES_PER_MS)

/** How much of the timeline a chunk takes, given its length at its own rate. */
export const timelineSamples = (samples: number, sampleRate: number): number =>
  Math.round((samples * SAMPLE_RATE) / sampleRate)

/** A position in the audio as people read it: 4:07, or 1:04:07. */
export function clockTime(ms: number): string {
  const seconds = Math.floor(ms / 1000)
  const minutes = Math.floor(seconds / 60)
  const hours = Math.floor(minutes / 60)
  const twoDigits = (count: number): string => String(count % 60).padStart(2, '0')
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`
}

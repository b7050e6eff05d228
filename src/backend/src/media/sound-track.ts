import { stat } from 'node:fs/promises'
import { text } from 'node:stream/consumers'
import { LIMITS, samplesToMs } from '@hearleaf/contracts'
import * as z from 'zod'
import { Refusal } from '@/http/refusal'
import { BYTES_PER_SAMPLE } from './encoded-audio'
import { convert, PCM_ARGUMENTS } from './ffmpeg'

/** No playlist formats: those can name other files and addresses. */
const CONTAINERS = 'mov,mp3,wav,w64,ogg,matroska,flac,aac,aiff,caf,amr,asf,avi,mpeg,mpegts,flv'
const MAX_SECONDS = LIMITS.noteMs / 1000

const probeSchema = z.object({
  streams: z.array(z.unknown()),
  format: z.object({ duration: z.coerce.number().catch(0) }),
})

const inputArguments = (file: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-i', file],
]

const notMedia = (): Refusal =>
  new Refusal('audio_unreadable', 'The file is damaged, or is no audio or video file.')

async function checkFile(file: string): Promise<void> {
  if ((await stat(file)).size === 0) throw new Refusal('audio_empty', 'The file is empty.')
  const { child, finished } = convert('ffprobe', [
    ...inputArguments(file),
    ...['-select_streams', 'a', '-show_entries', 'stream=index:format=duration', '-of', 'json'],
  ])
  const [report, { succeeded, messages }] = await Promise.all([text(child.stdout), finished])
  if (!succeeded) throw notMedia()
  const { streams, format } = probeSchema.parse(JSON.parse(report))
  if (streams.length === 0) throw new Refusal('no_sound_track')
  // A length guessed from the bit rate can be several times too long. Such a file is measured by decoding it.
  const isGuess = messages.includes('Estimating duration')
  if (format.duration > MAX_SECONDS + 1 && !isGuess) throw new Refusal('note_too_long')
}

/** Writes an audio or video file's sound as the timeline's PCM, and gives its length in samples. */
export async function extractSoundTrack(file: string, pcmFile: string): Promise<number> {
  await checkFile(file)
  const { succeeded } = await convert('ffmpeg', [
    ...inputArguments(file),
    ...['-nostdin', '-t', String(MAX_SECONDS + 1), ...PCM_ARGUMENTS, pcmFile],
  ]).finished
  if (!succeeded) throw notMedia()
  const samples = (await stat(pcmFile)).size / BYTES_PER_SAMPLE
  if (samples === 0) throw new Refusal('audio_empty')
  if (samplesToMs(samples) > LIMITS.noteMs) throw new Refusal('note_too_long')
  return samples
}

import { Refusal } from '@/http/refusal'
import { Decoder } from './decoder'
import { inspectAudio, needsDecoding, samplesOf } from './encoded-audio'

/** Turns a short WAV or ADTS file into 16 kHz mono samples, or refuses it with the cause. */
export async function decodeClip(bytes: Buffer): Promise<Int16Array> {
  const { format, dataOffset, dataBytes } = inspectAudio(bytes)
  const data = bytes.subarray(dataOffset, dataOffset + dataBytes)
  const pcm = needsDecoding(format) ? await new Decoder(format).decodeLast(data) : data
  if (pcm.length === 0) throw new Refusal('audio_unreadable')
  return samplesOf(pcm)
}

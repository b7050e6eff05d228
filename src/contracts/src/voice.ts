import * as z from 'zod'
import { timestampSchema, typedText } from './fields'
import { langSchema } from './languages'

/** The voices that the server makes. Standard is the device's own. */
const serverVoiceSchema = z.enum(['premium', 'myvoice'])
export type ServerVoice = z.infer<typeof serverVoiceSchema>

/** The languages that each voice speaks. A voice with none is unavailable on this server. */
export const voiceLanguagesSchema = z.record(serverVoiceSchema, z.array(langSchema))

export const VOICE_LIMITS = {
  /** Longer texts are spoken in pieces, so that the first starts soon and the unheard rest is free. */
  textCodePoints: 500,
  readingMs: 30_000,
} as const

/** `POST /voices/speech` answers with a WAV file, and spends one character for each code point. */
export const speakRequestSchema = z.object({
  voice: serverVoiceSchema,
  lang: langSchema,
  text: typedText(VOICE_LIMITS.textCodePoints).min(1),
})
export type SpeakRequest = z.infer<typeof speakRequestSchema>

/** `GET /me/voice`. `recordedAt` is null until a reading has been accepted. */
export const myVoiceSchema = z.object({ recordedAt: timestampSchema.nullable() })
export type MyVoice = z.infer<typeof myVoiceSchema>

/** `POST /me/voice/prompt` takes a Consent, and gives what to read aloud for `PUT /me/voice`. */
export const voicePromptSchema = z.object({ lang: langSchema, text: z.string() })
export type VoicePrompt = z.infer<typeof voicePromptSchema>

export const VOICE_ERRORS = {
  voice_not_recorded: [409, 'Record My Voice first.'],
  voice_prompt_expired: [409, 'This reading has expired. Ask for a new text.'],
  voice_reading_too_long: [413, 'A reading may last at most 30 seconds.'],
  voice_reading_mismatch: [422, 'The recording does not match the text. Read it again.'],
  voice_unsupported: [422, 'This voice does not speak this language on this server.'],
  voice_failed: [503, 'The voice failed, and nothing was charged.'],
} as const

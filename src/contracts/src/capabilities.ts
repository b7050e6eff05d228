import * as z from 'zod'
import { langSchema } from './languages'
import { translationPairsSchema } from './translation'
import { voiceLanguagesSchema } from './voice'

const engineStatusSchema = z.object({
  state: z.enum(['ready', 'preparing', 'unavailable']),
  /** The model in use, a download's progress, or one sentence on what to do. */
  detail: z.string(),
})
export type EngineStatus = z.infer<typeof engineStatusSchema>

export const healthSchema = z.object({
  status: z.literal('ok'),
  engines: z.record(z.string(), engineStatusSchema),
})
export type Health = z.infer<typeof healthSchema>

/** The addresses of the operator's terms of use and privacy policy, where they are set. */
const legalPagesSchema = z.object({ terms: z.string().optional(), privacy: z.string().optional() })
export type LegalPages = z.infer<typeof legalPagesSchema>

/** `GET /capabilities`: what this server can do, for the pickers. It needs no sign-in. */
export const capabilitiesSchema = z.object({
  speech: z.array(z.object({ lang: langSchema, weak: z.boolean() })),
  translation: z.array(translationPairsSchema),
  wording: z.boolean(),
  voices: voiceLanguagesSchema,
  legal: legalPagesSchema,
})
export type Capabilities = z.infer<typeof capabilitiesSchema>

import * as z from 'zod'
import { countSchema, idSchema } from '../fields'
import { draftSchema, segmentSchema } from './segment'

export const noteRequests = [
  z.object({
    kind: z.literal('follow'),
    noteId: idSchema,
    revision: countSchema,
    after: z.int32().min(-1),
  }),
] as const

export const noteEvents = [
  z.object({
    kind: z.literal('segment'),
    revision: countSchema,
    segment: z.union([segmentSchema, draftSchema]),
  }),
] as const

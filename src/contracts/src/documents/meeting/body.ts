import * as z from 'zod'
import { lineBaseSchema, lineSchema, lineTextSchema } from '../line'

const assignment = {
  owner: lineTextSchema.optional(),
  /** The deadline in the words that were spoken. */
  due: lineTextSchema.optional(),
  /** Its calendar day, where the recording's day and time zone settle it. */
  dueDate: z.iso.date().optional(),
}

export const meetingBodySchema = z.object({
  kind: z.literal('meeting'),
  title: z.string().optional(),
  summary: z.array(lineSchema),
  decisions: z.array(lineSchema),
  actions: z.array(
    lineBaseSchema.extend({ task: lineTextSchema, ...assignment, done: z.boolean().optional() })
  ),
  followUps: z.array(lineSchema),
  /** "Also heard": doubtful items, each with the list that it joins when kept. */
  suggestions: z.array(
    lineSchema.extend({ list: z.enum(['decisions', 'actions', 'followUps']), ...assignment })
  ),
})
export type MeetingBody = z.infer<typeof meetingBodySchema>

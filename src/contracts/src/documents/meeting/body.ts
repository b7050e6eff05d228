import * as z from 'zod'
import { lineBaseSchema, lineSchema, lineTextSchema } from '../line'

export const MEETING_LISTS = ['decisions', 'actions', 'followUps'] as const
export type MeetingList = (typeof MEETING_LISTS)[number]

const assignmentSchema = z.object({
  owner: lineTextSchema.optional(),
  /** The deadline in the words that were spoken. */
  due: lineTextSchema.optional(),
  /** Its calendar day, where the recording's day and time zone settle it. */
  dueDate: z.iso.date().optional(),
})
export type Assignment = z.infer<typeof assignmentSchema>

export const actionSchema = lineBaseSchema.extend({
  task: lineTextSchema,
  ...assignmentSchema.shape,
  done: z.boolean().optional(),
})
export type Action = z.infer<typeof actionSchema>

/** A doubtful item, with the list that it joins when it is kept. */
export const meetingSuggestionSchema = lineSchema.extend({
  list: z.enum(MEETING_LISTS),
  ...assignmentSchema.shape,
})
export type MeetingSuggestion = z.infer<typeof meetingSuggestionSchema>

export const meetingBodySchema = z.object({
  kind: z.literal('meeting'),
  title: z.string().optional(),
  summary: z.array(lineSchema),
  decisions: z.array(lineSchema),
  actions: z.array(actionSchema),
  followUps: z.array(lineSchema),
  /** "Also heard". */
  suggestions: z.array(meetingSuggestionSchema),
})
export type MeetingBody = z.infer<typeof meetingBodySchema>

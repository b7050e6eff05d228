import type { MeetingBody } from '@hearleaf/contracts'
import type { DocumentType, Found } from '../document-type'
import type { Transcript } from '../transcript'
import { Discussion } from './discussion'
import { MEETING_LANGUAGES } from './languages'
import { findItems, listsOf } from './minutes'

const EMPTY: MeetingBody = {
  kind: 'meeting',
  summary: [],
  decisions: [],
  actions: [],
  followUps: [],
  suggestions: [],
}

function find(transcript: Transcript): Found<MeetingBody> {
  const language = MEETING_LANGUAGES.get(transcript.lang)
  if (!language) return { body: EMPTY, passages: [] }
  const discussion = new Discussion(transcript, language)
  const findings = findItems(discussion)
  return { body: { ...EMPTY, ...listsOf(findings, transcript, language.deadlines) }, passages: [] }
}

export const meeting: DocumentType<MeetingBody> = { languages: [...MEETING_LANGUAGES.keys()], find }

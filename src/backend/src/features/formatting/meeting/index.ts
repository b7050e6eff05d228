import type { MeetingBody } from '@hearleaf/contracts'
import type { DocumentType, Found } from '../document-type'
import { readTalk } from '../lecture/talk'
import type { Transcript } from '../transcript'
import { Discussion } from './discussion'
import { findItems } from './items/findings'
import { MEETING_LANGUAGES } from './languages'
import { listsOf } from './minutes'
import { overviewOf } from './overview'
import { passagesFor } from './passages'

function leaveToModel(transcript: Transcript): Found<MeetingBody> {
  return {
    body: {
      kind: 'meeting',
      summary: [],
      decisions: [],
      actions: [],
      followUps: [],
      suggestions: [],
    },
    passages: passagesFor({ sure: [], doubtful: [], dropped: [], idle: [] }, transcript),
  }
}

export const meeting: DocumentType<MeetingBody> = {
  languages: [...MEETING_LANGUAGES.keys()],

  find(transcript) {
    const language = MEETING_LANGUAGES.get(transcript.lang)
    if (!language) return leaveToModel(transcript)
    const discussion = new Discussion(readTalk(transcript), language)
    const findings = findItems(discussion)
    const body: MeetingBody = {
      kind: 'meeting',
      ...overviewOf(findings, discussion),
      ...listsOf(findings, transcript, discussion),
    }
    return { body, passages: passagesFor(findings, transcript) }
  },
}

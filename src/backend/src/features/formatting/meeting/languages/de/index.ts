import type { MeetingLanguage } from '../language'
import { cues } from './cues'
import { deadlines } from './deadlines'
import { phrasing } from './phrasing'

export const de: MeetingLanguage = { cues, phrasing, deadlines }

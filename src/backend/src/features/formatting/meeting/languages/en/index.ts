import type { MeetingLanguage } from '../language'
import { cues } from './cues'
import { deadlines } from './deadlines'
import { phrasing } from './phrasing'

export const en: MeetingLanguage = { cues, phrasing, deadlines }

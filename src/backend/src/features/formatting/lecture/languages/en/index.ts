import type { LectureLanguage } from '../../cues'
import { hints } from './hints'
import { quotes } from './quotes'
import { retractions } from './retractions'
import { terms } from './terms'
import { topics } from './topics'

export const en: LectureLanguage = {
  nouns: 'tagged',
  closingHeading: 'Summing up',
  overview: 'Covers %.',
  ...quotes,
  ...retractions,
  ...topics,
  ...terms,
  ...hints,
}

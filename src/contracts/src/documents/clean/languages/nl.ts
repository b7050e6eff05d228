import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const nl: Habits = {
  ...NO_HABITS,
  hesitations: wordList('eh ehm uh uhm euh hmm'),
  asides: phraseList('zeg maar'),
  interjections: wordList('nee niet ja'),
  abbreviations: wordList('dhr mevr dr prof bijv o.a d.w.z'),
  danglers: wordList('de en of omdat'),
}

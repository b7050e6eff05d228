import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const it: Habits = {
  ...NO_HABITS,
  hesitations: wordList('eh ehm uhm mmm hmm'),
  asides: phraseList('diciamo'),
  interjections: wordList('no sì'),
  abbreviations: wordList('sig dott prof pag'),
  danglers: wordList('il lo la gli le un una di del della con e ma che'),
}

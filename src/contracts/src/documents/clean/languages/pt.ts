import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const pt: Habits = {
  ...NO_HABITS,
  hesitations: wordList('ahn hã ãh éé ééé hum humm hmm'),
  asides: phraseList('né, tipo, tipo assim'),
  interjections: wordList('não sim'),
  abbreviations: wordList('sr sra dr dra prof pág'),
  danglers: wordList('o os as uma de do da em com por e ou mas que'),
}

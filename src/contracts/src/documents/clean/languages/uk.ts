import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const uk: Habits = {
  ...NO_HABITS,
  hesitations: wordList('ее еее е-е е-е-е ем ммм хм'),
  asides: phraseList('ну, так би мовити'),
  interjections: wordList('ні так'),
  abbreviations: wordList('проф стор напр'),
  danglers: wordList('в на з до для у і але'),
}

import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const ru: Habits = {
  ...NO_HABITS,
  hesitations: wordList('ээ эээ э-э э-э-э эм эмм ммм м-м хм'),
  asides: phraseList('э, ну, как бы, так сказать, это самое'),
  interjections: wordList('нет да'),
  abbreviations: wordList('т.е т.к проф стр'),
  danglers: wordList('в на с к по из для у и но'),
}

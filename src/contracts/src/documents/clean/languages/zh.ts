import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const zh: Habits = {
  ...NO_HABITS,
  hesitations: wordList('呃 呃呃 唔'),
  asides: phraseList('嗯, 啊, 就是说, 就是說'),
}

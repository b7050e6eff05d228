import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const ja: Habits = {
  ...NO_HABITS,
  hesitations: wordList('えー えーと えーっと えっと ええと あのー あのう そのー うーん あー'),
  asides: phraseList('あの, まあ, なんか'),
}

import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const fr: Habits = {
  ...NO_HABITS,
  hesitations: wordList('euh euuh heu hum hmm mmm bah'),
  asides: phraseList('ben, hein, tu vois, vous voyez'),
  interjections: wordList('non pas oui bon'),
  abbreviations: wordList('mme mlle dr pr cf ex env'),
  danglers: wordList(`le la les un une des du de à au aux dans pour par sur et ou mais que qui si
    je tu il on ils ce cette ces mon ma mes sa ses notre votre ne se`),
  smallWords: wordList("nous vous elle c'est est sont a ont va vais ça y en j'ai donc avec"),
  doubles: wordList('nous vous en elle ça'),
  openers: phraseList(`bon alors, alors on, alors je, et puis, et ensuite, et maintenant, ensuite,
    maintenant on, maintenant je, par exemple, donc on, donc je, aujourd'hui on, au fait, du coup`),
  questionOpeners: phraseList(`est-ce que, est-ce qu'on, est-ce qu'il, qu'est-ce, pourquoi,
    comment, combien, peux-tu, pouvez-vous, avez-vous, qui peut`),
  turns: phraseList(`maintenant, alors, bon, passons, voyons, commençons, ensuite, enfin`),
  clauseOpeners: wordList("alors donc mais bon puis voilà oui je j'ai on il c'est nous"),
  continuers: wordList('de du que dont avec ou'),
}

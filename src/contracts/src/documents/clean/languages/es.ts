import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const es: Habits = {
  ...NO_HABITS,
  hesitations: wordList('eh ehh eeh em emm ehm mmm hmm'),
  asides: phraseList('pues, digamos, pues nada'),
  interjections: wordList('no sí vale bueno'),
  abbreviations: wordList('sr sra srta dr dra prof ud uds pág núm aprox ej'),
  danglers: wordList(`el la los las un una unos unas de del a al en con por para sin y o pero que
    porque si cuando mi tu su se me te le lo nos`),
  smallWords: wordList('yo es son está esto este esta eso hay ha he vamos voy como'),
  openers: phraseList(`bueno, ahora vamos, ahora bien, y ahora, y luego, y después, y entonces,
    por ejemplo, a continuación, por último, sin embargo, hoy vamos, por cierto, vamos a ver`),
  questionOpeners: phraseList('qué, cómo, cuándo, dónde, quién, cuál, cuánto, cuántos, por qué'),
  turns: phraseList(`ahora, bueno, vale, pasemos, veamos, vamos con, vamos a, por último`),
  clauseOpeners: wordList('entonces pero ahora luego después vale yo esto eso hay vamos sí'),
  continuers: wordList('de del que con o'),
}

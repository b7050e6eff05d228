import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const de: Habits = {
  ...NO_HABITS,
  hesitations: wordList('äh ähh ähm äähm öh öhm ehm hm hmm mmm'),
  asides: phraseList('sozusagen, sag ich mal'),
  interjections: wordList('nein nicht ja gut'),
  abbreviations: wordList('dr prof hr fr nr bzw ca vgl ggf evtl inkl bzgl sog z.b d.h u.a'),
  danglers: wordList(`der die dem den des eine einen einem einer und oder dass weil wenn ob im am
    vom zum zur für von bei in`),
  smallWords: wordList('ich wir du es man das ein ist sind hat haben kann können mit auf zu also'),
  doubles: wordList('der die das dem den des ein zu auf mit ist sind hat haben kann können'),
  openers: phraseList(`und dann, und jetzt, so jetzt, also gut, als nächstes, kommen wir, danach,
    außerdem, übrigens, anschließend, zum schluss, heute geht es`),
  questionOpeners: phraseList(`kannst du, könntest du, können sie, haben sie, hast du, sollen wir,
    warum, wieso, wer, wann, wie viel, wie viele, wie lange, was ist, gibt es`),
  turns: phraseList(`so, gut, okay, jetzt, nun, kommen wir, als nächstes, zum schluss`),
  clauseOpeners: wordList('also aber dann jetzt gut okay ich wir das'),
  continuers: wordList('dass von oder als des'),
  ordinalLeads: wordList('am im vom zum zur beim bis ab der die das dem den des'),
}

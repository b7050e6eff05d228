import { type Habits, NO_HABITS, phraseList, wordList } from '../habits'

export const en: Habits = {
  ...NO_HABITS,
  hesitations: wordList('um umm uh uhh uhm er erm ehm ah ahh hm hmm hmmm mmm'),
  asides: phraseList('you know, like, kind of like, sort of like'),
  interjections: wordList('no not yes yeah okay ok right well wait sorry'),
  abbreviations: wordList(
    'mr mrs ms dr prof st vs e.g i.e approx cf eq ph.d u.s u.k a.m p.m tbsp tsp oz lb lbs'
  ),
  danglers: wordList(`a an the and or but because if of to with from at by for into than as my your
    our their its every i we they he she i'm i'll i've i'd we're we'll we've you're you'll you've
    they're they'll it's that's there's let's which when where whether while unless`),
  smallWords: wordList(`it you this that these those there is are was were be have has had do does
    don't can can't will would could should so in on what how just then not some gonna`),
  doubles: wordList('that had do so there'),
  openers: phraseList(`okay so, ok so, okay now, okay let's, alright, all right so, all right now,
    so now, so today, so let's, so what, so the, so this, so that's, so if, so i, so i'm, so we,
    so we're, so you, so in, so here, so first, and now, and then, and so, now let's, now we,
    now we're, now i, now i'm, now you, now the, now if, now this, next we, next i, next you,
    after that, let me, let's, for example, first of all, in other words, by the way, anyway,
    however, finally we, today we, today we're, today i'm, thank you, right so, yeah so`),
  questionOpeners: phraseList(`do you, do we, does it, does that, does anyone, did you, did we,
    can you, can we, can i, can anyone, can someone, could you, could we, could someone, would you,
    will you, shall we, shall i, should we, should i, have you, have we, has anyone, are you,
    are we, are there, is it, is there, is that, is anyone, what about, how about, what if,
    what's, what is, what are, what do, what does, how do, how does, how much, how many, how long,
    how often, why do, why is, why don't, who's, who is, who can, who wants, when do, when did,
    when is, where is, where do, any questions, any other, okay any, and any, what brings`),
  turns: phraseList(`okay, ok, alright, all right, right so, now, so now, and now, let's, so let's,
    let us, next, moving on, finally, and finally, lastly, and lastly, secondly, thirdly, anyway,
    so what, so how, so why`),
  clauseOpeners: wordList(`so but now then okay ok yes yeah well i we they you he she it this i'm
    i'll i've we're we'll we've you're you'll it's that's there's they're`),
  continuers: wordList('of to than which into with from or is are was were be been as by'),
  capitals: wordList("i i'm i'll i've i'd"),
}

/** T5 learnt from news and parliament, and takes these for something else: "simmer" for "swim". */
const PLAINER: Record<string, string> = {
  gonna: 'going to',
  wanna: 'want to',
  gotta: 'have to',
  kinda: 'somewhat',
  yeah: 'yes',
  pls: 'please',
  thx: 'thanks',
  btw: 'by the way',
  asap: 'as soon as possible',
  'you guys': 'you',
  simmer: 'cook gently',
  simmering: 'cooking gently',
  sauté: 'fry',
  saute: 'fry',
  sear: 'fry',
  'whisk the': 'stir the',
  'whisk in': 'stir in',
  'whisk together': 'mix',
  'fold in': 'carefully stir in',
  'mince the': 'finely chop the',
  'dice the': 'chop the',
}

const SPOKEN = new RegExp(`(?<![\\p{L}-])(?:${Object.keys(PLAINER).join('|')})(?!\\p{L})`, 'giu')

export const inPlainEnglish = (sentence: string): string =>
  sentence.replace(SPOKEN, (words) => {
    const plain = PLAINER[words.toLowerCase()] ?? words
    return /^\p{Lu}/u.test(words) ? plain.charAt(0).toUpperCase() + plain.slice(1) : plain
  })

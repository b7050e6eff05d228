import { randomInt } from 'node:crypto'
import { type VoicePrompt, wordList } from '@hearleaf/contracts'

const STATEMENT = 'This is my own voice, and I agree that this app may copy it to speak my words.'

/** Plain words that have one spelling, so that the recogniser can tell them. */
const WORDS = wordList(`airport animal apple banana basket bicycle blanket bottle brother butter
  camera candle castle chicken chocolate coffee cotton diamond dinner doctor dolphin dragon elephant
  engine family finger forest garden guitar hammer holiday hospital island jacket kitchen lemon
  library market mirror monkey morning mountain music ocean office orange paper pencil piano picture
  planet pocket potato rabbit river silver sister spider sugar summer table tiger umbrella window`)

const CHECK_WORDS = 6
/** An accent costs a word here and there. A recording made for another purpose has hardly any. */
const LEAST_SHARE_HEARD = 2 / 3

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? []

/** Nobody can have recorded these beforehand. */
export function drawCheckWords(): string[] {
  const left = [...WORDS]
  return Array.from({ length: CHECK_WORDS }, () => left.splice(randomInt(left.length), 1)).flat()
}

export const promptWith = (checkWords: string[]): VoicePrompt => ({
  lang: 'en',
  text: `${STATEMENT} My words for today are ${new Intl.ListFormat('en').format(checkWords)}.`,
})

export function isReadingOf(checkWords: string[], transcript: string): boolean {
  const heard = new Set(wordsOf(transcript))
  return [wordsOf(STATEMENT), checkWords].every(
    (words) => words.filter((word) => heard.has(word)).length >= LEAST_SHARE_HEARD * words.length
  )
}

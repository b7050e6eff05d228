import * as z from 'zod'

/** Share and room codes are drawn from what Latin, Cyrillic and Greek keyboards can all type. */
export const CODE_ALPHABET = 'ABEHKMPTXY23456789'

const LOOK_ALIKES = [
  ['АВЕЗКМНОРСТУХІЈЅҮҺԚԜ', 'ABE3KMHOPCTYXIJSYHQW'],
  ['ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ', 'ABEZHIKMNOPTYX'],
  ['01', 'OI'],
] as const

const UNSEEN = /[\p{M}\p{Z}\p{Pd}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}−ー]/gu
const DIGIT = /\p{Nd}/u

/** Unicode lays every script's digits out from 0 to 9, and some of those rows touch. */
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0)!
  let first = codePoint
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1
  return String((codePoint - first) % 10)
}

function latinLookAlike(character: string): string {
  const row = LOOK_ALIKES.find(([typed]) => typed.includes(character))
  return row ? row[1].charAt(row[0].indexOf(character)) : character
}

/** Reads a share or room code, however and on whatever keyboard it was typed or pasted. */
export function normalizeCode(typed: string): string {
  const characters = Array.from(typed.normalize('NFKD').replace(UNSEEN, '').toUpperCase())
  return characters
    .map((character) => (DIGIT.test(character) ? asciiDigit(character) : character))
    .map(latinLookAlike)
    .join('')
}

export const typedCodeSchema = z.string().max(200, { abort: true }).overwrite(normalizeCode)

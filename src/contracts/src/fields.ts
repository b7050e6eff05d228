import * as z from 'zod'

export const idSchema = z.guid().toLowerCase()

/** PostgreSQL refuses the year 0, and the year 10000 to which an offset can carry a time. */
export const timestampSchema = z.iso.datetime({ offset: true }).regex(/^[1-8]/, 'year_out_of_range')

/** A count, an index or a position in milliseconds. It fits PostgreSQL's `integer`. */
export const countSchema = z.int32().min(0)

export const countCodePoints = (text: string): number => Array.from(text).length

/** Normalising sorts each run of accents in quadratic time, so no more than 30 are taken together. */
export const normalizing =
  (form: 'NFC' | 'NFKC') =>
  (text: string): string =>
    text.replace(/\P{M}*\p{M}{0,30}/gu, (part) => part.normalize(form))

/**
 * Text that a person typed: trimmed, in composed form, and without NUL or half a surrogate pair,
 * which PostgreSQL cannot store. Issue messages are codes that the app translates.
 */
export const typedText = (maxCodePoints: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ''))
    .overwrite(normalizing('NFC'))
    .trim()
    .refine((text) => countCodePoints(text) <= maxCodePoints, {
      error: 'too_long',
      params: { limit: maxCodePoints },
    })

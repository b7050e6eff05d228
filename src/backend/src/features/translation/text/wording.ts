import type { Lexicon } from '@/features/formatting/text/lexicon'

export type Wording = { text: string; lexicon: Lexicon }

/** Whether a translation has kept one thing of its original. */
export type Check = (original: Wording, translation: Wording) => boolean

/** Keeps a voice from reading a code as a word. */
export const spellOut = (code: string): string => [...code].join(', ')

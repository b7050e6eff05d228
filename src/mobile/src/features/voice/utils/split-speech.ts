/** Android's voices reject more than 3,900 characters at once. */
const LONGEST_PIECE = 3000

/** Each matches up to the last place of its kind: a sentence's end, a word's, a whole character's. */
const CUTS = [/^.*(?:[.!?…؟।]\s|[。！？\n])/s, /^.*[\s、，]/s, /^.*[^\ud800-\udbff]/s]

/** Cuts a text into pieces that a voice accepts. Joined, they are the text again. */
export function splitSpeech(text: string, longest: number = LONGEST_PIECE): string[] {
  const pieces: string[] = []
  let rest = text
  while (rest.length > longest) {
    const head = rest.slice(0, longest)
    const piece = CUTS.map((cut) => cut.exec(head)?.[0]).find(Boolean) ?? head
    pieces.push(piece)
    rest = rest.slice(piece.length)
  }
  return [...pieces, rest]
}

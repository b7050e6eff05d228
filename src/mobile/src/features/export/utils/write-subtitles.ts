import { type Manuscript, onOneLine } from './write-text'

const NOTICE_MS = 5000
/** A gap takes no time in the audio, and a cue without a length would never show. */
const MARKER_MS = 1000
const TO_FULL_WIDTH = 0xfee0

const timestamp = (ms: number): string => new Date(ms).toISOString().slice(11, 23).replace('.', ',')

/** SRT has no escapes, so whatever a player would take for a tag or a time gets a look-alike. */
const asCueText = (text: string): string =>
  onOneLine(text)
    .replace(/-{2,}>/g, '→')
    .replace(/<(?=[/a-z])|[{}\\]/gi, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) + TO_FULL_WIDTH)
    )

export function toSubtitles({ notices, passages }: Manuscript): string {
  const warnings = notices.map((text) => ({ text, startMs: 0, endMs: NOTICE_MS }))
  return [...warnings, ...passages.filter(({ isAside }) => !isAside)]
    .map(({ text, startMs = 0, endMs = 0 }, place) => {
      const end = endMs > startMs ? endMs : startMs + MARKER_MS
      return `${place + 1}\n${timestamp(startMs)} --> ${timestamp(end)}\n${asCueText(text)}\n\n`
    })
    .join('')
}

import {
  type Lang,
  type LiveTranscript,
  matchLanguage,
  shownTranslation,
} from '@hearleaf/contracts'
import { useEffect, useState } from 'react'
import { targetLangOf } from '@/features/transcript/columns'
import { noticesOf } from '@/features/transcript/wording'
import { useI18n } from '@/i18n/useI18n'

/** A line waits for its translation until so many have followed it. Then its original is read. */
const PATIENCE_LINES = 2

type Speech = { startMs: number; text: string; lang: Lang }

export type ReadAloud = {
  isOn: boolean
  /** The language that could not be read, for want of a voice. */
  voiceless: Lang | null
  toggle(): void
}

/**
 * Only a voice on this device will do, since any other sends the text to its maker. The browser
 * inside an Android app has no speech at all.
 */
const voiceFor = (lang: string): SpeechSynthesisVoice | undefined =>
  window.speechSynthesis
    ?.getVoices()
    .find((voice) => voice.localService && matchLanguage(voice.lang) === lang)

function speak(text: string, lang: string): Promise<unknown> {
  return new Promise((done) => {
    const voice = voiceFor(lang)
    if (!voice) return done(null)
    const utterance = new SpeechSynthesisUtterance(text)
    speechSynthesis.speak(Object.assign(utterance, { voice, onend: done, onerror: done }))
  })
}

function nextSpeech(
  { note, segments }: LiveTranscript,
  fromMs: number,
  isOver: boolean
): Speech | undefined {
  const unread = segments.filter(({ kind, startMs }) => kind === 'speech' && startMs >= fromMs)
  const [line] = unread
  if (!note || !line) return undefined
  const targetLang = targetLangOf(note)
  const translation = shownTranslation(line)
  if (targetLang && translation) return { ...line, text: translation, lang: targetLang }
  const isAwaited = targetLang && !isOver && unread.length <= PATIENCE_LINES
  return isAwaited ? undefined : { ...line, lang: note.sourceLang }
}

/** Reads a running session on from its newest line, and one that is over from its start. */
export function useReadAloud(transcript: LiveTranscript, isOver: boolean): ReadAloud {
  const i18n = useI18n()
  const [fromMs, setFromMs] = useState<number | null>(null)
  const [voiceless, setVoiceless] = useState<Lang | null>(null)
  const next = fromMs === null ? undefined : nextSpeech(transcript, fromMs, isOver)
  const [current, setCurrent] = useState(next)
  // A better translation of the line that is being read must not start it again.
  if (next?.startMs !== current?.startMs) setCurrent(next)
  const isOn = fromMs !== null && (next !== undefined || !isOver)

  // The first call only starts loading the list.
  useEffect(() => void window.speechSynthesis?.getVoices(), [])

  useEffect(() => {
    if (!current) return
    let isWanted = true
    void speak(current.text, current.lang).then(() => isWanted && setFromMs(current.startMs + 1))
    return () => {
      isWanted = false
      speechSynthesis.cancel()
    }
  }, [current])

  function start({ note, segments }: LiveTranscript): void {
    if (!note) return
    const lang = targetLangOf(note) ?? note.sourceLang
    if (!voiceFor(lang)) return setVoiceless(lang)
    setVoiceless(null)
    for (const notice of noticesOf(note, i18n)) void speak(notice, i18n.language)
    setFromMs(isOver ? 0 : (segments.at(-1)?.startMs ?? 0))
  }

  return { isOn, voiceless, toggle: () => (isOn ? setFromMs(null) : start(transcript)) }
}

import {
  clockTime,
  directionOf,
  type Draft,
  type Lang,
  type Segment,
  shownTranslation,
} from '@hearleaf/contracts'
import { Keyboard, MicOff, Phone } from 'lucide-react'
import { memo, type ReactNode } from 'react'
import { useI18n } from '@/i18n/useI18n'
import type { Columns } from './columns'
import { wordingOf } from './wording'

const GAP_ICONS = { call: Phone, dictation: Keyboard, microphone: MicOff }

function Spoken({
  lang,
  text,
  className,
}: {
  lang: Lang
  text: string | null
  className: string
}): ReactNode {
  return (
    <div role="cell" className={className} lang={lang} dir={directionOf(lang)}>
      {text}
    </div>
  )
}

function Remark({ line }: { line: Segment }): ReactNode {
  const i18n = useI18n()
  const Icon = line.kind === 'gap' && GAP_ICONS[line.cause]
  return (
    <div role="cell" className="remark">
      {Icon && <Icon />}
      {wordingOf(line, i18n)}
    </div>
  )
}

export const Line = memo(function Line({
  line,
  sourceLang,
  targetLang,
}: Columns & { line: Segment | Draft }) {
  if (line.kind === 'gap') {
    return (
      <div role="row" className="gap">
        <Remark line={line} />
      </div>
    )
  }
  return (
    <div role="row" className={line.final ? 'line' : 'line draft'}>
      <div role="cell" className="time">
        {line.final && clockTime(line.startMs)}
      </div>
      {line.kind === 'speech' ? (
        <Spoken className="original" lang={sourceLang} text={line.text} />
      ) : (
        <Remark line={line} />
      )}
      {targetLang && (
        <Spoken className="translated" lang={targetLang} text={shownTranslation(line)} />
      )}
    </div>
  )
})

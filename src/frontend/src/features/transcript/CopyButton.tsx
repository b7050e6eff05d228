import type { LiveTranscript } from '@hearleaf/contracts'
import copyToClipboard from 'clipboard-copy'
import { Check, Copy } from 'lucide-react'
import { type ReactNode, useEffect, useState } from 'react'
import { useI18n } from '@/i18n/useI18n'
import { transcriptAsText } from './wording'

const OUTCOME_SHOWN_MS = 2500

type Props = { transcript: LiveTranscript; disabled: boolean }

export function CopyButton({ transcript, disabled }: Props): ReactNode {
  const i18n = useI18n()
  const [outcome, setOutcome] = useState<'idle' | 'done' | 'failed'>('idle')

  useEffect(() => {
    const timer = setTimeout(() => setOutcome('idle'), OUTCOME_SHOWN_MS)
    return () => clearTimeout(timer)
  }, [outcome])

  const copy = (): Promise<void> =>
    copyToClipboard(transcriptAsText(transcript, i18n)).then(
      () => setOutcome('done'),
      () => setOutcome('failed')
    )

  return (
    <button className="button copy" disabled={disabled} onClick={copy}>
      {outcome === 'done' ? <Check size={20} /> : <Copy size={20} />}
      <span aria-live="polite">{i18n.t(`copy.${outcome}`)}</span>
    </button>
  )
}
